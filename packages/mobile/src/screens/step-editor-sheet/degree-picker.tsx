import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDegreeCents } from '../../hooks/use-degree-cents';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useActivePitchContext } from '../../hooks/use-pitch-context';
import { DEGREE_ROW_HEIGHT, DegreeOption } from './degree-option';

const GRID_LIMITS = {
  narrow: { maxColumnCount: 6, maxVisibleRowCount: 4.5 },
  regular: { maxColumnCount: 7, maxVisibleRowCount: 4.5 },
  tablet: { maxColumnCount: 9, maxVisibleRowCount: 8 },
};

/** The height of the screen that the rest of the sheet and the app header need. */
const RESERVED_HEIGHT = 440;

interface DegreePickerProps {
  /** `null` for a step that is off. */
  selectedDegree: number | null;
  onSelect: (degree: number) => void;
}

/** One option for each degree. Large scales scroll, and the selected degree is kept in view. */
export function DegreePicker({ selectedDegree, onSelect }: DegreePickerProps): ReactElement {
  const { t } = useTranslation('sequencer');
  const degreeCents = useDegreeCents(useActivePitchContext());
  const screenHeight = useSafeAreaFrame().height;
  const [size, handleLayout] = useLayoutSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const degreeCount = degreeCents.length;
  const phoneLimits = useIsNarrowScreen() ? GRID_LIMITS.narrow : GRID_LIMITS.regular;
  const { maxColumnCount, maxVisibleRowCount } = useIsTabletScreen()
    ? GRID_LIMITS.tablet
    : phoneLimits;
  const rowCount = Math.ceil(degreeCount / maxColumnCount);
  const columnCount = Math.ceil(degreeCount / rowCount);
  const maxHeight = Math.min(
    maxVisibleRowCount * DEGREE_ROW_HEIGHT,
    screenHeight - RESERVED_HEIGHT,
  );

  useEffect(() => {
    if (selectedDegree === null || size === null) return;
    const rowCenterY = (Math.floor(selectedDegree / columnCount) + 0.5) * DEGREE_ROW_HEIGHT;
    const centeredOffset = rowCenterY - size.height / 2;
    const isInView = Math.abs(centeredOffset - scrollOffsetRef.current) < size.height / 2;
    if (!isInView) scrollViewRef.current?.scrollTo({ y: centeredOffset, animated: false });
  }, [columnCount, selectedDegree, size]);

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      className="-m-0.5"
      style={{ maxHeight }}
    >
      <View role="radiogroup" aria-label={t('editor.degree')} className="flex-row flex-wrap">
        {degreeCents.map((cents, degree) => (
          <DegreeOption
            key={degree}
            degree={degree}
            cents={cents}
            columnCount={columnCount}
            isSelected={degree === selectedDegree}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}
