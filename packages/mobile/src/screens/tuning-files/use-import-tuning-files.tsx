import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useServices } from '../../hooks/app-context';
import { useToast } from '../../hooks/use-toast';
import { ImportSheet } from './import-sheet';

/** Returns a function that picks Scala files, imports them and shows the summary. */
export function useImportTuningFiles(): () => Promise<void> {
  const { t } = useTranslation('tuningFiles');
  const { pickFiles } = useServices();
  const { openDialog } = useDialogs();
  const showToast = useToast();

  return async () => {
    const files = await pickFiles({ allowsMultiple: true }).catch(() => {
      showToast(t('import.pickFailed'), 'error');
      return [];
    });
    if (files.length === 0) return;
    await openDialog<true>((onSubmit) => (
      <ImportSheet files={files} onClose={() => onSubmit(true)} />
    ));
  };
}
