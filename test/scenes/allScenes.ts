import { DOCUMENT_SCENES } from './documentScenes';
import { LIBRARY_SCENES } from './libraryScenes';
import { SOURCE_SCENES } from './sourceScenes';

export const ALL_SCENES = Object.entries({ ...SOURCE_SCENES, ...DOCUMENT_SCENES, ...LIBRARY_SCENES });
