import { listBandOffsets } from '@kleisma/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDeferredPitchContext } from '../../hooks/deferred-pitch-context';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useSetting } from '../../hooks/use-studio';
import { KeyBands } from './key-bands';
import { useKeyboardNotes } from './use-keyboard-notes';

/** The keys of the active scale, filling the space that the controls leave. */
export function KeyboardKeys({ isHoldOn }: { isHoldOn: boolean }): ReactElement {
  const context = useDeferredPitchContext();
  const octaveCount = useSetting('octaveCount');
  const octaveShift = useSetting('octaveShift');
  const bandOffsets = useMemo(
    () => listBandOffsets(octaveCount, octaveShift),
    [octaveCount, octaveShift],
  );
  const liveNotes = useKeyboardNotes(context, bandOffsets, isHoldOn);
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} className="mx-2 mb-2 flex-1">
      {size && (
        <KeyBands
          // Another number of rows resets the scroll position.
          key={`${context.scale.degrees.length}:${octaveCount}`}
          context={context}
          bandOffsets={bandOffsets}
          initialBandOffset={octaveShift}
          size={size}
          liveNotes={liveNotes}
        />
      )}
    </View>
  );
}
