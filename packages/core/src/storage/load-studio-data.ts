import { draftSchema } from '../drafts/draft-schema';
import { patternSchema, type Pattern } from '../patterns/pattern-schema';
import { scaleSchema, type Scale } from '../scales/scale-schema';
import { settingsSchema } from '../settings/settings-schema';
import type { StudioData } from '../studio/studio-data';
import type { KeyValueStorage } from './key-value-storage';
import { DRAFT_KEY, PATTERN_KEY_PREFIX, SCALE_KEY_PREFIX, SETTINGS_KEY } from './storage-entries';

/** Reads and validates every record. `defaults` supplies the records that are not stored. */
export async function loadStudioData(
  storage: KeyValueStorage,
  defaults: StudioData,
): Promise<StudioData> {
  let { settings, draft } = defaults;
  const userScales = new Map<string, Scale>();
  const patterns = new Map<string, Pattern>();
  for (const [key, value] of await storage.multiGet(await storage.getAllKeys())) {
    if (value === null) continue;
    if (key === SETTINGS_KEY) settings = settingsSchema.parse(JSON.parse(value));
    if (key === DRAFT_KEY) draft = draftSchema.parse(JSON.parse(value));
    if (key.startsWith(SCALE_KEY_PREFIX)) {
      const scale = scaleSchema.parse(JSON.parse(value));
      userScales.set(scale.id, scale);
    }
    if (key.startsWith(PATTERN_KEY_PREFIX)) {
      const pattern = patternSchema.parse(JSON.parse(value));
      patterns.set(pattern.id, pattern);
    }
  }
  return {
    settings,
    draft,
    userScales,
    patterns: patterns.size > 0 ? patterns : defaults.patterns,
  };
}
