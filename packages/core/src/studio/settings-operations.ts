import type { Settings } from '../settings/settings-schema';
import type { TuningId } from '../tuning/tuning-systems';
import type { StudioData } from './studio-data';

export function updateSettings(data: StudioData, changes: Partial<Settings>): StudioData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

/** Sets the manual tuning, which applies to every scale. `null` returns to Auto. */
export function setTuningOverride(data: StudioData, tuningId: TuningId | null): StudioData {
  return updateSettings(data, {
    tuningMode: tuningId === null ? 'auto' : 'manual',
    manualTuningId: tuningId,
  });
}
