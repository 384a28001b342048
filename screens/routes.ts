import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {GameId} from '../domain/types';

export type RouteParams = {
  ChildPicker: undefined;
  /** Shows Time to rest while the active child has no time left. */
  Home: undefined;
  Game: {gameId: GameId; nextGameIds?: GameId[]};
  StickerAlbum: undefined;
  Gate: {destination: 'ParentMenu' | 'AddTime' | 'ChildEditor'};
  ParentMenu: undefined;
  AddTime: undefined;
  ChildEditor: {childId?: string};
  ProgressReport: {childId: string};
  VoiceRecorder: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;
