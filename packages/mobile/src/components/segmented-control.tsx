import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHelpProps } from '../hooks/use-help-props';
import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface LabelledOption<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly LabelledOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedControlProps<Value> extends OptionGroupProps<Value> {
  helpText?: string;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  helpText,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  const helpProps = useHelpProps(helpText);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-sheet border border-divider bg-accent/5 p-[3px] ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            className={`min-h-[32px] shrink grow items-center justify-center rounded-full px-1.5 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
            {...helpProps}
          >
            <AppText
              size="detail"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onAccent' : 'detailText'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
