import {
  checkFonts,
  checkIconImages,
  checkIconReferences,
  checkLaunchScreen,
} from './checks/branding';
import {
  checkHardwareBack,
  checkLayoutDirection,
  checkLightAppearance,
  checkSceneLifecycle,
  checkScreenSupport,
} from './checks/deviceBehaviour';
import {
  checkApplicationId,
  checkForbiddenText,
  checkName,
  checkReleaseSigning,
  checkVersion,
} from './checks/identity';
import {
  checkAndroidPermissions,
  checkBackupExclusion,
  checkIosPermissions,
  checkOptionalMicrophone,
  checkPrivacyManifest,
} from './checks/privacy';
import type {ProjectFiles} from './projectFiles';

/** Throws when files break a release requirement. */
type ProjectCheck = (files: ProjectFiles) => void | Promise<void>;

export const PROJECT_CHECKS: Record<string, ProjectCheck> = {
  'app name': checkName,
  'application id': checkApplicationId,
  'app version': checkVersion,
  'release signing': checkReleaseSigning,
  'forbidden text': checkForbiddenText,
  'icon images': checkIconImages,
  'icon references': checkIconReferences,
  'launch screen': checkLaunchScreen,
  'linked fonts': checkFonts,
  'screen support': checkScreenSupport,
  'light appearance': checkLightAppearance,
  'layout direction': checkLayoutDirection,
  'hardware back': checkHardwareBack,
  'scene lifecycle': checkSceneLifecycle,
  'Android permissions': checkAndroidPermissions,
  'optional microphone': checkOptionalMicrophone,
  'iOS permissions': checkIosPermissions,
  'backup exclusion': checkBackupExclusion,
  'privacy manifest': checkPrivacyManifest,
};
