import {ISLAND_SCENES} from './islandScenes';
import {SEA_SCENES} from './seaScenes';
import {UNDERWATER_SCENES} from './underwaterScenes';

export const SCENES = {...SEA_SCENES, ...ISLAND_SCENES, ...UNDERWATER_SCENES};
