import { writeBackupFile } from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../../hooks/app-context';

/** @example formatLocalDate(new Date(2027, 0, 9)) // '2027-01-09' */
function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns a function that writes a backup file and opens the share sheet for it. */
export function useBackUp(): () => Promise<void> {
  const { t } = useTranslation('backup');
  const { shareFile } = useServices();
  const { studioStore } = useStores();

  return async () => {
    const currentDate = new Date();
    await shareFile({
      fileName: t('fileName', { date: formatLocalDate(currentDate) }),
      mimeType: 'application/json',
      bytes: writeBackupFile(studioStore.getState(), currentDate.toISOString()),
    });
  };
}
