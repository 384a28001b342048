import {Image} from 'react-native';
import appConfig from '../../app.json';
import {CLIPS} from '../../assets/clips';

const RAW_RESOURCE_PREFIX = `android.resource://${appConfig.expo.android.package}/raw/`;

export function getClipUri(clipId: string): string {
  if (!(clipId in CLIPS)) {
    throw new Error(`clipId must be a key of CLIPS, received "${clipId}"`);
  }
  // uri is http:// under Metro, file:// in an iOS release build, and a bare
  // resource name, which nitro-sound cannot open, in an Android release build.
  const {uri} = Image.resolveAssetSource(CLIPS[clipId]);
  return uri.includes('://') ? uri : RAW_RESOURCE_PREFIX + uri;
}
