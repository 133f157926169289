import { clampFirstRowIndex } from '@kleisma/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../hooks/use-layout-size';
import { usePointerTracking, type Pointer } from '../hooks/use-pointer-tracking';
import { getAdjustableProps } from './accessibility-props';
import { AppText } from './app-text';
import { Icon } from './icon';

export const SCROLL_RAIL_WIDTH = 34;

const MIN_LABELLED_RAIL_HEIGHT = 140;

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
  const maxFirstRowIndex = rowCount - visibleRowCount;
  const hasSectionLabels =
    sectionLabels.length > 0 && size !== null && size.height >= MIN_LABELLED_RAIL_HEIGHT;

  function getPointerRow(pointer: Pointer): number {
    return size === null ? 0 : (pointer.y / size.height) * rowCount;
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
    range: { min: 0, max: maxFirstRowIndex },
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
          <View style={{ flexGrow: firstRowIndex }} />
          <View
            className="min-h-[24px] basis-0 items-center justify-center rounded-cell bg-accent/30"
            style={{ flexGrow: visibleRowCount }}
          >
            {!hasSectionLabels && <Icon name="menu" size={14} />}
          </View>
          <View style={{ flexGrow: maxFirstRowIndex - firstRowIndex }} />
          {hasSectionLabels && (
            <View className="absolute inset-0 items-center justify-around">
              {sectionLabels.map((sectionLabel, sectionIndex) => (
                <AppText
                  key={sectionIndex}
                  size="caption"
                  weight="medium"
                  maxFontSizeMultiplier={1}
                >
                  {sectionLabel}
                </AppText>
              ))}
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
