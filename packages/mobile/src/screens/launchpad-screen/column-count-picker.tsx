import { LAUNCH_COLUMN_COUNTS } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/segmented-control';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';

const OPTIONS = LAUNCH_COLUMN_COUNTS.map((count) => ({ value: count, label: String(count) }));

export function ColumnCountPicker(): ReactElement {
  const { t } = useTranslation('launchpad');
  const editPattern = useEditPattern();
  const columnCount = usePattern((pattern) => pattern.launchColumns);
  return (
    <SegmentedControl
      label={t('columnCount.label')}
      helpText={t('columnCount.help')}
      options={OPTIONS}
      value={columnCount}
      onChange={(launchColumns) => editPattern((pattern) => ({ ...pattern, launchColumns }))}
      className="w-[88px]"
    />
  );
}
