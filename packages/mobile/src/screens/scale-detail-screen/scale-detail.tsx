import type { Scale } from '@kleisma/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePitchContext } from '../../hooks/use-pitch-context';
import { DetailList } from './detail-list';
import { DetailToolbar } from './detail-toolbar';

const OPAQUE_TOOLBAR_SCROLL_OFFSET = 100;

export const ScaleDetail = memo(function ScaleDetail({ scale }: { scale: Scale }): ReactElement {
  const context = usePitchContext(scale);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      <DetailToolbar context={context} isOpaque={isScrolled} />
      <DetailList
        context={context}
        onScroll={(scrollOffset) => setIsScrolled(scrollOffset > OPAQUE_TOOLBAR_SCROLL_OFFSET)}
      />
    </View>
  );
});
