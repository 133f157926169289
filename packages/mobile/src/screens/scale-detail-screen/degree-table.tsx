import { listIndices, type PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { usePreviewDegreeIndex } from '../../hooks/use-scale-preview';
import { COLUMN_CLASSES, DegreeRow } from './degree-row';

const VALUE_COLUMNS = ['cents', 'sounding', 'step', 'note'] as const;

export function DegreeTable({ context }: { context: PitchContext }): ReactElement {
  const { t } = useTranslation('library');
  const litDegreeIndex = usePreviewDegreeIndex(context);
  const rowCount = context.scale.degrees.length + 1;

  return (
    <View>
      <View aria-hidden className="flex-row items-end py-1.5">
        <AppText size="caption" color="captionText" className={COLUMN_CLASSES.degree}>
          {t('table.degree')}
        </AppText>
        {VALUE_COLUMNS.map((column) => (
          <AppText
            key={column}
            size="caption"
            color="captionText"
            className={`text-right ${COLUMN_CLASSES[column]}`}
          >
            {t(`table.${column}`)}
          </AppText>
        ))}
      </View>
      {listIndices(rowCount).map((rowIndex) => (
        <DegreeRow
          key={rowIndex}
          context={context}
          rowIndex={rowIndex}
          isLit={rowIndex === litDegreeIndex}
        />
      ))}
    </View>
  );
}
