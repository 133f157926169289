import { useTranslation } from 'react-i18next';

import type { SharedFile } from '../services/app-services';
import { useServices } from './app-context';
import { useToast } from './use-toast';

/**
 * Returns a function that opens the share sheet and shows a toast if that fails. It announces no
 * success, because the platforms report a cancelled share as a completed one.
 */
export function useShareFile(): (file: SharedFile) => Promise<void> {
  const { t } = useTranslation('export');
  const { shareFile } = useServices();
  const showToast = useToast();
  return (file) => shareFile(file).catch(() => showToast(t('shareFailed'), 'error'));
}
