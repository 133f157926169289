import { FX_PAD_AXES, type FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks/use-layout-size';
import { AppText } from '../app-text';
import { formatFxValue } from './format-fx-value';
import { PadAxis } from './pad-axis';
import { PadDrawing } from './pad-drawing';
import { PadHandle } from './pad-handle';
import { useFxValue } from './use-fx';
import { usePadDrag } from './use-pad-drag';

/** A narrower pad uses smaller labels. */
const MIN_REGULAR_WIDTH = 160;

function PadValues({ padId, isNarrow }: { padId: FxPadId; isNarrow: boolean }): ReactElement {
  const axes = FX_PAD_AXES[padId];
  const xText = formatFxValue(axes.x, useFxValue(axes.x));
  const yText = formatFxValue(axes.y, useFxValue(axes.y));
  return (
    <AppText
      aria-hidden
      isTabular
      size={isNarrow ? 'caption' : 'detail'}
      color="detailText"
      numberOfLines={1}
    >
      {`${xText} · ${yText}`}
    </AppText>
  );
}

/** An XY pad. Its children subscribe to the values, so a drag does not re-attach the gesture. */
export function FxPad({ padId }: { padId: FxPadId }): ReactElement {
  const { t } = useTranslation('fx');
  const [size, handleLayout] = useLayoutSize();
  const { gesture, isDragging } = usePadDrag(padId, size);
  const isNarrow = size !== null && size.width < MIN_REGULAR_WIDTH;
  const axes = FX_PAD_AXES[padId];

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={t(`pads.${padId}`)}
        collapsable={false}
        onLayout={handleLayout}
        className="flex-1 overflow-hidden rounded-card bg-screenBackground"
      >
        {size && <PadDrawing padId={padId} size={size} />}
        <View
          className={`flex-1 rounded-card border border-divider pb-1.5 pt-2 ${isNarrow ? 'px-2' : 'px-2.5'}`}
        >
          <View className="flex-row items-center justify-between">
            <AppText size={isNarrow ? 'detail' : 'body'} weight="semibold">
              {t(`pads.${padId}`)}
            </AppText>
            <PadAxis padId={padId} parameter={axes.y} icon="arrow-up" />
          </View>
          <PadValues padId={padId} isNarrow={isNarrow} />
          <View className="flex-1 items-start justify-end">
            <PadAxis padId={padId} parameter={axes.x} icon="arrow-right" />
          </View>
        </View>
        {size && <PadHandle padId={padId} size={size} isDragging={isDragging} />}
      </View>
    </GestureDetector>
  );
}
