import { createExamplePattern, EXAMPLE_IDS, type ExampleId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { PatternRow } from './pattern-row';

export function ExampleList({ onOpen }: { onOpen: (exampleId: ExampleId) => void }): ReactElement {
  const { t } = useTranslation('patterns');
  return (
    <View role="group" aria-label={t('picker.examples')}>
      <AppText size="detail" color="detailText" className="px-4 pb-1.5">
        {t('picker.examplesHint')}
      </AppText>
      {EXAMPLE_IDS.map((id) => (
        <PatternRow
          key={id}
          pattern={createExamplePattern(id, { id, name: t(`examples.${id}`), updatedAt: '' })}
          onPress={() => onOpen(id)}
        />
      ))}
    </View>
  );
}
