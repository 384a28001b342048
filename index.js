import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {App} from './App';
import {createNativeServices} from './services/native/createNativeServices';

// App hides the launch screen when it has loaded the stored data.
preventAutoHideAsync();

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
