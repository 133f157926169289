import { AUDIO_SCENES } from './audio-scenes';
import { EXPORT_SCENES } from './export-scenes';
import { GALAXY_SCENES } from './galaxy-scenes';
import { GENERATOR_SCENES } from './generator-scenes';
import { INSTRUMENT_SCENES } from './instrument-scenes';
import { LIBRARY_SCENES } from './library-scenes';
import { PATTERN_SCENES } from './pattern-scenes';
import { SETTINGS_SCENES } from './settings-scenes';
import { TUNING_FILE_SCENES } from './tuning-file-scenes';

export const SCENES = [
  ...AUDIO_SCENES,
  ...EXPORT_SCENES,
  ...GALAXY_SCENES,
  ...GENERATOR_SCENES,
  ...INSTRUMENT_SCENES,
  ...LIBRARY_SCENES,
  ...PATTERN_SCENES,
  ...SETTINGS_SCENES,
  ...TUNING_FILE_SCENES,
];
