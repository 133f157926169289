import { REPEAT_COUNT_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ControlLabel } from '../../components/control-label';
import { Stepper } from '../../components/stepper';

interface RepeatsRowProps {
  repeatCount: number;
  lengthText: string;
  onChange: (repeatCount: number) => void;
}

export function RepeatsRow({ repeatCount, lengthText, onChange }: RepeatsRowProps): ReactElement {
  const { t } = useTranslation('export');
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ControlLabel label={t('repeats')} helpText={t('repeatsHelp')} />
        <AppText size="detail" color="detailText">
          {lengthText}
        </AppText>
      </View>
      <Stepper
        label={t('repeats')}
        helpText={t('repeatsHelp')}
        value={repeatCount}
        range={REPEAT_COUNT_RANGE}
        onChange={onChange}
      />
    </View>
  );
}
