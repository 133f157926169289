import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { useLayoutSize } from '../hooks/use-layout-size';
import { AppText } from './app-text';
import type { OptionGroupProps } from './segmented-control';
import { Touchable } from './touchable';

/**
 * A horizontally scrolling single choice that keeps the selected chip centred. It spans the screen
 * and includes the side margins.
 */
export function ChipRow<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());
  const [rowSize, handleRowLayout] = useLayoutSize();

  const centerSelectedChip = useCallback(() => {
    const chipLayout = chipLayouts.current.get(value);
    if (!chipLayout || !rowSize) return;
    const centeredX = chipLayout.x + (chipLayout.width - rowSize.width) / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredX) });
  }, [rowSize, value]);
  useEffect(centerSelectedChip, [centerSelectedChip]);

  return (
    <View role="radiogroup" aria-label={label} onLayout={handleRowLayout}>
      <ScrollView
        ref={scrollViewRef}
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
              onLayout={({ nativeEvent }) => {
                chipLayouts.current.set(option.value, nativeEvent.layout);
                if (isSelected) centerSelectedChip();
              }}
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
