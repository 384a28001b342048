import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useParentAccess} from '../contexts/ParentAccessContext';
import {
  useIsTimeUp,
  useMinutesLeft,
  useScreenTimeCounter,
} from '../contexts/ScreenTimeContext';
import {ChildPickerScreen} from './child/ChildPickerScreen';
import {HomeScreen} from './child/HomeScreen';
import {LastMinuteCue} from './child/LastMinuteCue';
import {StickerAlbumScreen} from './child/StickerAlbumScreen';
import {TimeUpScreen} from './child/TimeUpScreen';
import {GameScreen} from './games/GameScreen';
import {AboutScreen} from './parent/AboutScreen';
import {AddTimeScreen} from './parent/AddTimeScreen';
import {ChildEditorScreen} from './parent/ChildEditorScreen';
import {
  ChildDraftContext,
  type ChildDraft,
} from './parent/editor/ChildDraftContext';
import {GateScreen} from './parent/GateScreen';
import {ParentMenuScreen} from './parent/ParentMenuScreen';
import {ProgressReportScreen} from './parent/ProgressReportScreen';
import {SettingsScreen} from './parent/SettingsScreen';
import {VoiceRecorderScreen} from './parent/VoiceRecorderScreen';
import type {RouteParams, ScreenProps} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** Screen time is counted on the 'play' routes. */
type RouteGroup = 'picker' | 'play' | 'parent';

const PLAY_ROUTE_NAMES = ['Home', 'Game', 'StickerAlbum'];

function getRouteGroup(routeName: string): RouteGroup {
  if (routeName === 'ChildPicker') {
    return 'picker';
  }
  return PLAY_ROUTE_NAMES.includes(routeName) ? 'play' : 'parent';
}

function HomeRoute(props: ScreenProps<'Home'>): ReactElement {
  return useIsTimeUp() ? (
    <TimeUpScreen {...props} />
  ) : (
    <HomeScreen {...props} />
  );
}

function ScreenTimeOverlay(): ReactElement | null {
  return useMinutesLeft() === 1 ? <LastMinuteCue /> : null;
}

/**
 * Access follows from which routes exist: games only while the active child
 * has time left, and parent screens only while the gate is unlocked.
 */
export function AppNavigator(): ReactElement {
  const {isUnlocked, lock} = useParentAccess();
  const isTimeUp = useIsTimeUp();
  const childDraftRef = useRef<ChildDraft | null>(null);
  const [routeGroup, setRouteGroup] = useState<RouteGroup>('picker');
  const isPlayRoute = routeGroup === 'play';
  const isChildRoute = routeGroup !== 'parent';

  useScreenTimeCounter(isPlayRoute && !isTimeUp);

  useEffect(() => {
    if (isChildRoute && isUnlocked) {
      lock();
    }
  }, [isChildRoute, isUnlocked, lock]);

  return (
    <ChildDraftContext value={childDraftRef}>
      <NavigationContainer
        direction="ltr"
        documentTitle={{enabled: false}}
        onStateChange={state =>
          state && setRouteGroup(getRouteGroup(state.routes[state.index].name))
        }>
        <Stack.Navigator
          screenOptions={{headerShown: false, animation: 'fade'}}>
          <Stack.Group screenOptions={{gestureEnabled: false}}>
            <Stack.Screen name="ChildPicker" component={ChildPickerScreen} />
            <Stack.Screen name="Home" component={HomeRoute} />
            {!isTimeUp && (
              <>
                <Stack.Screen name="Game" component={GameScreen} />
                <Stack.Screen
                  name="StickerAlbum"
                  component={StickerAlbumScreen}
                />
              </>
            )}
          </Stack.Group>
          <Stack.Screen name="Gate" component={GateScreen} />
          {isUnlocked && (
            <>
              <Stack.Screen name="ParentMenu" component={ParentMenuScreen} />
              <Stack.Screen name="AddTime" component={AddTimeScreen} />
              <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
              <Stack.Screen
                name="ProgressReport"
                component={ProgressReportScreen}
              />
              <Stack.Screen
                name="VoiceRecorder"
                component={VoiceRecorderScreen}
              />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
      {isPlayRoute && <ScreenTimeOverlay />}
    </ChildDraftContext>
  );
}
