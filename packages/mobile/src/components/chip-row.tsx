import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import type { OptionGroupProps } from './segmented-control';
import { Touchable } from './touchable';

/** A horizontally scrolling single choice. It spans the screen and includes the side margins. */
export function ChipRow<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4 py-1.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={JSON.stringify(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              hitSlop={{ top: 6, bottom: 6 }}
              onPress={() => onChange(option.value)}
              className={`min-h-[32px] min-w-[44px] items-center justify-center rounded-full px-3.5 ${isSelected ? 'bg-accent' : 'bg-controlBackground'}`}
            >
              <AppText
                size="detail"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onAccent' : 'detailText'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
