import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {App} from '../App';
import {FONTS} from '../config/theme';
import {createPreviewServices} from './createPreviewServices';
import {seedScenario} from './demoScenario';
import {suppressRetargetedClicks} from './suppressRetargetedClicks';

/** The phone projects link these fonts; a browser has to load them. */
const FONT_SOURCES = {
  [FONTS.heading]: require('../assets/fonts/Baloo2-Bold.ttf'),
  [FONTS.body]: require('../assets/fonts/Quicksand-SemiBold.ttf'),
  [FONTS.bodyBold]: require('../assets/fonts/Quicksand-Bold.ttf'),
  [FONTS.thaana]: require('../assets/fonts/NotoSansThaana-Medium.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

async function startPreview(): Promise<void> {
  const scenario = new URLSearchParams(window.location.search).get('scenario');
  const [services] = await Promise.all([
    createPreviewServices(scenario ?? 'default'),
    loadAsync(FONT_SOURCES),
  ]);
  if (scenario) {
    await seedScenario(services.database, scenario);
  }
  registerRootComponent(() => <App services={services} />);
}

suppressRetargetedClicks();
startPreview();
