import { compileLayer, getActivePattern, getSoundingCents, type PitchContext } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStudio } from '../../hooks/use-studio';
import { getPitchColor } from '../../theme/pitch-color';

const STYLES = StyleSheet.create({
  track: { position: 'absolute', top: 8, bottom: 10, left: 7, pointerEvents: 'none' },
  mark: { position: 'absolute', width: 4, height: 2, borderRadius: 1 },
});

/** Marks the rows that have notes along the scroll rail, so that none is lost out of view. */
export const RailNoteMarks = memo(function RailNoteMarks({
  context,
}: {
  context: PitchContext;
}): ReactElement {
  const maxDegreeIndex = context.scale.degrees.length - 1;
  const notes = compileLayer(useStudio(getActivePattern), context, 'grid').flat();
  const usedDegrees = new Set(notes.map((note) => note.scaleStepIndex));
  return (
    <View style={STYLES.track}>
      {Array.from(usedDegrees, (degreeIndex) => (
        <View
          key={degreeIndex}
          style={[
            STYLES.mark,
            {
              bottom: `${(100 * degreeIndex) / maxDegreeIndex}%`,
              backgroundColor: getPitchColor(getSoundingCents(context, degreeIndex)),
            },
          ]}
        />
      ))}
    </View>
  );
});
