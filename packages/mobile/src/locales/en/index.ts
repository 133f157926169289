import audio from './audio.json';
import backup from './backup.json';
import common from './common.json';
import explore from './explore.json';
import exportStrings from './export.json';
import fx from './fx.json';
import galaxy from './galaxy.json';
import guide from './guide.json';
import keyboard from './keyboard.json';
import launchpad from './launchpad.json';
import library from './library.json';
import patterns from './patterns.json';
import sequencer from './sequencer.json';
import settings from './settings.json';
import storage from './storage.json';
import tuningFiles from './tuning-files.json';
import typePitches from './type-pitches.json';

/** The English text, by i18next namespace. */
export const ENGLISH_RESOURCES = {
  audio,
  backup,
  common,
  explore,
  export: exportStrings,
  fx,
  galaxy,
  guide,
  keyboard,
  launchpad,
  library,
  patterns,
  sequencer,
  settings,
  storage,
  tuningFiles,
  typePitches,
};
