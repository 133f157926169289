import { GENERATOR_CENTS_RANGE, isInRange, parseDecimal } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { AppTextInput } from '../../components/app-text-input';
import { ErrorText } from '../../components/error-text';
import { SliderRow } from '../../components/slider-row';
import type { ControlProps } from './control-props';
import { formatGeneratorCents } from './describe-tuning';

/** The field's text, and the last valid cents. It applies only while those cents are selected. */
interface CentsEntry {
  text: string;
  cents: number;
  isValid: boolean;
}

export function CentsGeneratorControl({ value, onChange }: ControlProps<number>): ReactElement {
  const { t } = useTranslation('explore');
  const [latestEntry, setLatestEntry] = useState<CentsEntry | null>(null);
  const entry = latestEntry?.cents === value ? latestEntry : null;
  const hasError = entry?.isValid === false;

  function changeText(text: string): void {
    const cents = parseDecimal(text);
    const isValid = cents !== null && isInRange(cents, GENERATOR_CENTS_RANGE);
    setLatestEntry({ text, cents: isValid ? cents : value, isValid });
    if (isValid) onChange(cents);
  }

  const field = (
    <View
      className={`w-[104px] flex-row items-center gap-0.5 rounded-key border bg-controlBackground pl-1 pr-2.5 ${hasError ? 'border-danger' : 'border-controlBackground'}`}
    >
      <AppTextInput
        aria-label={t('mos.generatorField')}
        value={entry?.text ?? formatGeneratorCents(value)}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        className="h-[42px] py-0 text-right"
        onChangeText={changeText}
      />
      <AppText aria-hidden size="detail" color="detailText">
        ¢
      </AppText>
    </View>
  );

  return (
    <View className="gap-1 pt-1">
      <SliderRow
        label={t('mos.generator')}
        range={GENERATOR_CENTS_RANGE}
        value={Math.round(value)}
        unit="¢"
        leading={null}
        trailing={field}
        onSlidingStart={() => setLatestEntry(null)}
        onChange={onChange}
      />
      {hasError && <ErrorText message={t('mos.generatorError', GENERATOR_CENTS_RANGE)} />}
    </View>
  );
}
