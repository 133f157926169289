import { createExamplePattern, EXAMPLE_IDS, type ExampleId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SectionLabel } from '../../components/section-label';
import { PatternRow } from './pattern-row';

export function ExampleList({ onOpen }: { onOpen: (exampleId: ExampleId) => void }): ReactElement {
  const { t } = useTranslation('patterns');
  return (
    <View role="group" aria-label={t('picker.examples')}>
      <View className="gap-1 px-4 pb-1.5 pt-5">
        <SectionLabel label={t('picker.examples')} />
        <AppText size="detail" color="detailText">
          {t('picker.examplesHint')}
        </AppText>
      </View>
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
