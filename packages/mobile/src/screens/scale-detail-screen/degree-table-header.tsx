import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { COLUMN_CLASSES } from './degree-row';

const VALUE_COLUMNS = ['cents', 'sounding', 'step', 'note'] as const;

export function DegreeTableHeader(): ReactElement {
  const { t } = useTranslation('library');
  return (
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
  );
}
