import type { FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks/use-layout-size';
import { PadFace } from './pad-face';
import { usePadDrag } from './use-pad-drag';

/** An XY pad. */
export function FxPad({ padId }: { padId: FxPadId }): ReactElement {
  const { t } = useTranslation('fx');
  const [size, handleLayout] = useLayoutSize();
  const { gesture, isDragging } = usePadDrag(padId, size);

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={t(`pads.${padId}`)}
        collapsable={false}
        onLayout={handleLayout}
        className="flex-1 overflow-hidden rounded-card bg-screenBackground"
      >
        {size && <PadFace padId={padId} size={size} isDragging={isDragging} />}
      </View>
    </GestureDetector>
  );
}
