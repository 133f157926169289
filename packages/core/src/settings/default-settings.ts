import { DEFAULT_SCALE_ID } from '../scales/built-in-scales';
import { DEFAULT_FX } from './default-fx';
import type { Settings } from './settings-schema';

const DEFAULT_ROOT_HZ = 261.63;

export function createDefaultSettings(activePatternId: string): Settings {
  return {
    activeScaleId: DEFAULT_SCALE_ID,
    activePatternId,
    tuningMode: 'auto',
    manualTuningId: null,
    rootHz: DEFAULT_ROOT_HZ,
    sound: 'jazzPiano',
    glideOn: false,
    glideMs: 120,
    tempo: 100,
    fx: DEFAULT_FX,
    octaveCount: 3,
    octaveShift: 0,
    masterVolume: 1,
    hapticsOn: true,
    isGalaxyHintDismissed: false,
    dismissedUnreadableCount: 0,
  };
}
