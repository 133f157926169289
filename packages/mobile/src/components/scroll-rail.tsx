import { clampFirstRowIndex } from '@kleisma/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../hooks/use-layout-size';
import { usePointerTracking, type Pointer } from '../hooks/use-pointer-tracking';
import { getAdjustableProps } from './accessibility-props';
import { AppText } from './app-text';
import { Icon } from './icon';

export const SCROLL_RAIL_WIDTH = 34;

interface ScrollRailProps {
  /** The accessible name. */
  label: string;
  rowCount: number;
  visibleRowCount: number;
  /** The index of the top visible row, counted from the top. */
  firstRowIndex: number;
  /** Names of equal sections of the rows, top first. */
  sectionLabels?: readonly string[];
  onChange: (firstRowIndex: number) => void;
}

/** Scrolls a grid by whole rows, for grids on which a drag plays or edits. */
export function ScrollRail({
  label,
  rowCount,
  visibleRowCount,
  firstRowIndex,
  sectionLabels = [],
  onChange,
}: ScrollRailProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const [size, handleLayout] = useLayoutSize();
  /** The distance in rows from the top of the thumb to the pointer that drags it. */
  const dragOffsetRef = useRef(0);

  function getPointerRow(pointer: Pointer): number {
    return size === null ? 0 : (pointer.y / size.height) * rowCount;
  }

  function getTrackPercentage(spannedRowCount: number): DimensionValue {
    return `${(100 * spannedRowCount) / rowCount}%`;
  }

  function scrollToRow(rowIndex: number): void {
    onChange(clampFirstRowIndex(Math.round(rowIndex), rowCount, visibleRowCount));
  }

  function dragThumb(pointer: Pointer): void {
    scrollToRow(getPointerRow(pointer) - dragOffsetRef.current);
  }

  function startDrag(pointer: Pointer): void {
    const offset = getPointerRow(pointer) - firstRowIndex;
    const isOnThumb = offset >= 0 && offset <= visibleRowCount;
    dragOffsetRef.current = isOnThumb ? offset : visibleRowCount / 2;
    dragThumb(pointer);
  }

  const gesture = usePointerTracking(
    { onPointerDown: startDrag, onPointerMove: dragThumb },
    'scroll-rail',
  );
  const adjustableProps = getAdjustableProps({
    label,
    value: firstRowIndex,
    range: { min: 0, max: rowCount - visibleRowCount },
    valueText: t('visibleRows', {
      firstRowNumber: firstRowIndex + 1,
      lastRowNumber: firstRowIndex + visibleRowCount,
      rowCount,
    }),
    onAdjust: (direction) => scrollToRow(firstRowIndex + direction * visibleRowCount),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        className="py-0.5 pl-1 pr-0.5"
        style={{ width: SCROLL_RAIL_WIDTH }}
        {...adjustableProps}
      >
        <View className="flex-1 rounded-cell bg-panelBackground">
          <View
            className="absolute inset-x-0 items-center justify-center rounded-cell border border-captionText bg-track"
            style={{
              top: getTrackPercentage(firstRowIndex),
              height: getTrackPercentage(visibleRowCount),
            }}
          >
            {sectionLabels.length === 0 && <Icon name="menu" size={14} />}
          </View>
          {sectionLabels.map((sectionLabel, sectionIndex) => (
            <View key={sectionIndex} className="flex-1 items-center justify-center">
              <AppText size="caption" weight="medium" maxFontSizeMultiplier={1}>
                {sectionLabel}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
