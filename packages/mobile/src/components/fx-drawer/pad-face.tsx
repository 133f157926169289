import { FX_PAD_AXES, type FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { AppText } from '../app-text';
import { PadAxis } from './pad-axis';
import { PadDrawing } from './pad-drawing';
import { PadHandle } from './pad-handle';
import { PadValues } from './pad-values';
import { usePadDisplay } from './use-pad-display';

/** A narrower pad uses smaller labels. */
const MIN_REGULAR_WIDTH = 160;

interface PadFaceProps {
  padId: FxPadId;
  size: LayoutSize;
  isDragging: SharedValue<boolean>;
}

/** A pad's drawing, labels and handle. */
export function PadFace({ padId, size, isDragging }: PadFaceProps): ReactElement {
  const { t } = useTranslation('fx');
  const display = usePadDisplay(padId, size);
  const isNarrow = size.width < MIN_REGULAR_WIDTH;
  const axes = FX_PAD_AXES[padId];

  return (
    <>
      <PadDrawing padId={padId} size={size} display={display} />
      <View
        className={`flex-1 rounded-card border border-divider pb-1.5 pt-2 ${isNarrow ? 'px-2' : 'px-2.5'}`}
      >
        <View className="flex-row items-center justify-between">
          <AppText size={isNarrow ? 'detail' : 'body'} weight="semibold">
            {t(`pads.${padId}`)}
          </AppText>
          <PadAxis padId={padId} parameter={axes.y} icon="arrow-up" />
        </View>
        <PadValues display={display} textSize={isNarrow ? 'caption' : 'detail'} />
        <View className="flex-1 items-start justify-end">
          <PadAxis padId={padId} parameter={axes.x} icon="arrow-right" />
        </View>
      </View>
      <PadHandle padId={padId} size={size} display={display} isDragging={isDragging} />
    </>
  );
}
