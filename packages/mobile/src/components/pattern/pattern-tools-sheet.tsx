import type { PatternTransformId, SequenceLayer } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../button';
import { Sheet } from '../sheet';
import { SheetTitle } from '../sheet-title';
import { HistoryButtons } from './history-buttons';
import { TransformTile } from './transform-tile';

/** The four moves are arranged like arrow keys. */
const TILE_ROWS: PatternTransformId[][] = [
  ['randomize', 'transposeUp', 'clear'],
  ['shiftLeft', 'transposeDown', 'shiftRight'],
];

interface PatternToolsSheetProps {
  layer: SequenceLayer;
  onExport: () => void;
}

/** The transforms of one layer. It stays open, so that they can be repeated and undone. */
export function PatternToolsSheet({ layer, onExport }: PatternToolsSheetProps): ReactElement {
  const { t } = useTranslation('patterns');
  const title = t(`tools.title.${layer}`);
  const header = (
    <View className="flex-row items-center justify-between">
      <SheetTitle title={title} />
      <HistoryButtons />
    </View>
  );
  const footer = <Button size="large" icon="share" label={t('exportMidi')} onPress={onExport} />;
  return (
    <Sheet title={title} header={header} footer={footer}>
      <View className="gap-2">
        {TILE_ROWS.map((transformIds, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {transformIds.map((transformId) => (
              <TransformTile key={transformId} layer={layer} transformId={transformId} />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
