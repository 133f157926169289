import { compileLayer, listIndices, type Pattern, type Scale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { NotePlot } from '../../components/pattern/note-plot';
import { usePitchContext } from '../../hooks/use-pitch-context';

interface PatternThumbnailProps {
  pattern: Pattern;
  scale: Scale;
}

/** Draws both layers, with the shorter one repeated along the longer one. */
export function PatternThumbnail({ pattern, scale }: PatternThumbnailProps): ReactElement {
  const context = usePitchContext(scale);
  const layers = [compileLayer(pattern, context, 'steps'), compileLayer(pattern, context, 'grid')];
  const columns = listIndices(Math.max(pattern.stepCount, pattern.launchColumns)).map((index) =>
    layers.flatMap((layer) => layer[index % layer.length]),
  );
  return (
    <View className="h-12 w-20 items-center justify-center rounded-cell border border-divider bg-screenBackground">
      {columns.every((notes) => notes.length === 0) ? (
        <Icon name="music" size={16} color="captionText" />
      ) : (
        <NotePlot columns={columns} width={68} height={36} noteHeight={2.5} />
      )}
    </View>
  );
}
