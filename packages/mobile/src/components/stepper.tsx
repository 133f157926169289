import type { NumberRange } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHelpProps } from '../hooks/use-help-props';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface StepperProps {
  /** Names the value in the accessible labels: "Increase {label}". */
  label: string;
  value: number;
  range: NumberRange;
  /** Defaults to `value`. */
  valueText?: string;
  /** A short name above the value, for a stepper with no room beside it. */
  caption?: string;
  helpText?: string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range,
  valueText = String(value),
  caption,
  helpText,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const helpProps = useHelpProps(helpText);
  // A screen reader speaks a change in the value of the button that has its focus.
  const buttonProps = { ...helpProps, accessibilityValue: { text: valueText } };
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center rounded-full bg-controlBackground"
    >
      <IconButton
        icon="minus"
        label={t('actions.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
        {...buttonProps}
      />
      <View className="min-w-[20px] items-center">
        {caption !== undefined && (
          <AppText size="caption" color="detailText" className="-mb-1">
            {caption}
          </AppText>
        )}
        <AppText isTabular weight="medium">
          {valueText}
        </AppText>
      </View>
      <IconButton
        icon="plus"
        label={t('actions.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
        {...buttonProps}
      />
    </View>
  );
}
