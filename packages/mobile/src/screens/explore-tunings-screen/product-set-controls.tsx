import {
  countProductSetNotes,
  hasEqualProducts,
  PRODUCT_SET_FACTORS,
  PRODUCT_SET_KIND_IDS,
  PRODUCT_SET_KINDS,
  setProductSetKind,
  toggleProductSetFactor,
  type ProductSet,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ChipRow } from '../../components/chip-row';
import { SectionLabel } from '../../components/section-label';
import { useToast } from '../../hooks/use-toast';
import type { ControlProps } from './control-props';
import { FactorToggle } from './factor-toggle';
import { IntegerControl } from './integer-control';

export function ProductSetControls({ value, onChange }: ControlProps<ProductSet>): ReactElement {
  const { t } = useTranslation('explore');
  const showToast = useToast();
  const ruleKey = hasEqualProducts(value) ? 'productSet.ruleWithEqualProducts' : 'productSet.rule';

  function toggleFactor(factor: number): void {
    const productSet = toggleProductSetFactor(value, factor);
    if (productSet) onChange(productSet);
    else if (value.factors.includes(factor)) showToast(t('productSet.tooFewFactors'));
    else showToast(t('productSet.tooManyFactors'));
  }

  return (
    <>
      <View className="gap-1 px-4">
        <SectionLabel label={t('productSet.factors')} />
        <View
          role="group"
          aria-label={t('productSet.factors')}
          className="-mx-[3px] flex-row flex-wrap"
        >
          {PRODUCT_SET_FACTORS.map((factor) => (
            <FactorToggle
              key={factor}
              factor={factor}
              isSelected={value.factors.includes(factor)}
              onPress={() => toggleFactor(factor)}
            />
          ))}
        </View>
      </View>
      <View className="-mt-2">
        <ChipRow
          label={t('productSet.kind')}
          options={PRODUCT_SET_KIND_IDS.map((id) => ({
            value: id,
            label: t(`productSet.kinds.${id}`),
          }))}
          value={value.kindId}
          onChange={(kindId) => onChange(setProductSetKind(value, kindId))}
        />
        <AppText size="detail" color="detailText" className="px-4">
          {t(ruleKey, PRODUCT_SET_KINDS[value.kindId])}
        </AppText>
      </View>
      <IntegerControl
        label={t('mode')}
        range={{ min: 1, max: countProductSetNotes(value) }}
        value={value.modeIndex + 1}
        onChange={(modeNumber) => onChange({ ...value, modeIndex: modeNumber - 1 })}
      />
    </>
  );
}
