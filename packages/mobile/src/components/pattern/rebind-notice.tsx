import { dismissRebindNotice, getActiveScale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePattern } from '../../hooks/use-pattern';
import { useStudio, useUpdateStudio } from '../../hooks/use-studio';
import { Banner } from '../banner';

/** Reports that the open pattern's scale was deleted, until the user dismisses it. */
export function RebindNotice(): ReactElement | null {
  const { t } = useTranslation('patterns');
  const updateStudio = useUpdateStudio();
  const notice = usePattern((pattern) => pattern.rebindNotice);
  const scaleName = useStudio((data) => getActiveScale(data).name);
  if (notice === null) return null;

  const { deletedScaleName } = notice;
  const message =
    deletedScaleName === null
      ? t('rebindNotice.missing', { scaleName })
      : t('rebindNotice.deleted', { deletedScaleName, scaleName });
  return (
    <Banner icon="link" message={message} onDismiss={() => updateStudio(dismissRebindNotice)} />
  );
}
