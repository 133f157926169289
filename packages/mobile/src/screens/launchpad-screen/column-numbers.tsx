import { listIndices, type LaunchpadLayout } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';

export const COLUMN_NUMBERS_HEIGHT = 20;

/** In a narrower column, adjacent two-digit numbers would touch, so only odd ones are shown. */
const MIN_NUMBERED_COLUMN_WIDTH = 19;

export const ColumnNumbers = memo(function ColumnNumbers({
  layout,
}: {
  layout: LaunchpadLayout;
}): ReactElement {
  const numberInterval = layout.columnWidth < MIN_NUMBERED_COLUMN_WIDTH ? 2 : 1;
  return (
    <View
      aria-hidden
      className="flex-row items-center"
      style={{ height: COLUMN_NUMBERS_HEIGHT, paddingLeft: layout.headerWidth }}
    >
      {listIndices(layout.columnCount).map((columnIndex) => (
        <View key={columnIndex} className="items-center" style={{ width: layout.columnWidth }}>
          {columnIndex % numberInterval === 0 && (
            <AppText size="caption" color="detailText" className="w-6 text-center">
              {columnIndex + 1}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});
