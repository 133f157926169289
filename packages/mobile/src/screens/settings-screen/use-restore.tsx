import {
  applyRestorePlan,
  assertBackupSize,
  createRestorePlan,
  parseBackupFile,
  type RestoreOptions,
} from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useServices, useStores } from '../../hooks/app-context';
import { useToast } from '../../hooks/use-toast';
import { RestoreSheet } from './restore-sheet';

/** Returns a function that picks a backup file, previews it and restores it if the user agrees. */
export function useRestore(): () => Promise<void> {
  const { t } = useTranslation('backup');
  const { pickFiles } = useServices();
  const { studioStore, storageStore } = useStores();
  const { openDialog } = useDialogs();
  const showToast = useToast();

  function formatSummary(scaleCount: number, patternCount: number): string {
    if (scaleCount + patternCount === 0) return t('restored.settings');
    const scales = t('scaleCount', { count: scaleCount });
    const patterns = t('patternCount', { count: patternCount });
    if (scaleCount > 0 && patternCount > 0) return t('restored.bothKinds', { scales, patterns });
    return t('restored.oneKind', { records: scaleCount > 0 ? scales : patterns });
  }

  return async () => {
    const [file] = await pickFiles({ allowsMultiple: false });
    if (!file) return;
    assertBackupSize(file.sizeBytes);
    const backup = parseBackupFile(await file.readBytes());
    const { unreadableRecords, saveChanges } = storageStore.getState();
    const plan = createRestorePlan(studioStore.getState(), backup, unreadableRecords);

    const options = await openDialog<RestoreOptions>((onSubmit) => (
      <RestoreSheet plan={plan} onSubmit={onSubmit} />
    ));
    if (options === null) return;

    studioStore.setState((data) => applyRestorePlan(data, plan, options));
    // A failed write has its own toast and banner.
    if (!(await saveChanges())) return;
    const { scales, patterns } = plan;
    showToast(formatSummary(scales.addedRecords.length, patterns.addedRecords.length), 'success');
  };
}
