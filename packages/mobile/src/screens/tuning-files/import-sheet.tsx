import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressSheet } from '../../components/progress-sheet';
import type { PickedFile } from '../../services/app-services';
import { ImportSummary } from './import-summary';
import { useImportTask } from './use-import-task';

interface ImportSheetProps {
  files: readonly PickedFile[];
  onClose: () => void;
}

export function ImportSheet({ files, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation('tuningFiles', { keyPrefix: 'import' });
  const { readCount, outcomes } = useImportTask(files);
  if (outcomes) return <ImportSummary outcomes={outcomes} onClose={onClose} />;
  return (
    <ProgressSheet
      title={t('progressTitle', { count: files.length })}
      label={t('progress', { readCount, fileCount: files.length })}
      fraction={readCount / files.length}
      onCancel={onClose}
    />
  );
}
