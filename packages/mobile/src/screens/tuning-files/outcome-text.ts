import { normalizeName, type ImportOutcome } from '@kleisma/core';

import { i18n } from '../../locales/i18n';

export function formatOutcomeStatus(outcome: ImportOutcome): string {
  if (outcome.status === 'refused') return i18n.t('tuningFiles:import.outcomes.refused');
  const noteCount = i18n.t('noteCount', { count: outcome.scale.degrees.length });
  return i18n.t(`tuningFiles:import.outcomes.${outcome.status}`, { noteCount });
}

/** Returns the sentences that say why a file was refused or skipped, or what was changed. */
export function listOutcomeDetails(outcome: ImportOutcome): string[] {
  if (outcome.status === 'refused') {
    return [i18n.t(`tuningFiles:errors.${outcome.error.code}`, outcome.error.values)];
  }
  const { name } = outcome.scale;
  if (outcome.status === 'duplicate') return [i18n.t('tuningFiles:import.duplicateOf', { name })];

  const details = outcome.adjustments.map(({ code, count }) =>
    i18n.t(`tuningFiles:adjustments.${code}`, { count }),
  );
  const isNamedAfterFile = normalizeName(outcome.fileName).startsWith(name);
  return isNamedAfterFile ? details : [...details, i18n.t('tuningFiles:import.renamed', { name })];
}
