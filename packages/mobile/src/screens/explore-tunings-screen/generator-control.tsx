import {
  createCentsGenerator,
  findNearestStepGenerator,
  getGeneratorCents,
  type MosGenerator,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { SectionLabel } from '../../components/section-label';
import { Touchable } from '../../components/touchable';
import { useHelpProps } from '../../hooks/use-help-props';
import { CentsGeneratorControl } from './cents-generator-control';
import type { ControlProps } from './control-props';
import { StepGeneratorControl } from './step-generator-control';

export function GeneratorControl({ value, onChange }: ControlProps<MosGenerator>): ReactElement {
  const { t } = useTranslation('explore');
  const otherUnit = value.unit === 'cents' ? 'steps' : 'cents';
  const helpProps = useHelpProps(t('mos.unitHelp'));

  function switchUnit(): void {
    const cents = getGeneratorCents(value);
    onChange(otherUnit === 'cents' ? createCentsGenerator(cents) : findNearestStepGenerator(cents));
  }

  return (
    <View className="px-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SectionLabel label={t('mos.generator')} />
        </View>
        <Touchable
          aria-label={t(`mos.useUnit.${otherUnit}`)}
          hitSlop={{ top: 8, bottom: 4, left: 12, right: 12 }}
          className="min-h-[32px] flex-row items-center gap-1.5"
          onPress={switchUnit}
          {...helpProps}
        >
          <Icon name="repeat" size={13} />
          <AppText size="detail" weight="medium">
            {t(`mos.useUnit.${otherUnit}`)}
          </AppText>
        </Touchable>
      </View>
      {value.unit === 'cents' ? (
        <CentsGeneratorControl
          value={value.cents}
          onChange={(cents) => onChange(createCentsGenerator(cents))}
        />
      ) : (
        <StepGeneratorControl value={value} onChange={onChange} />
      )}
    </View>
  );
}
