import {
  getPeriodDegree,
  isSamePitch,
  OCTAVE_CENTS,
  removeDraftDegree,
  type Degree,
  type Draft,
} from '@kleisma/core';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutRectangle } from 'react-native';

import { AppText } from '../../../components/app-text';
import { formatPitch } from '../../../formatting/numbers';
import { useLayoutSize } from '../../../hooks/use-layout-size';
import { useStableCallback } from '../../../hooks/use-stable-callback';
import { useUpdateStudio } from '../../../hooks/use-studio';
import { DegreeChip } from './degree-chip';

interface DegreeChipListProps {
  draft: Draft;
  onPlay: (degree: Degree) => void;
}

/** Returns the degree that the latest change to `degrees` added, if it added exactly one. */
function useAddedDegree(degrees: Degree[]): Degree | undefined {
  const [versions, setVersions] = useState({ previous: degrees, current: degrees });
  if (versions.current !== degrees) setVersions({ previous: versions.current, current: degrees });
  const addedDegrees = degrees.filter((degree) => !versions.previous.includes(degree));
  return addedDegrees.length === 1 ? addedDegrees[0] : undefined;
}

/** The draft's degrees by cents. It scrolls to a degree that was just added. */
export function DegreeChipList({ draft, onPlay }: DegreeChipListProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const updateStudio = useUpdateStudio();
  const scrollViewRef = useRef<ScrollView>(null);
  const [listSize, handleLayout] = useLayoutSize();
  const addedDegree = useAddedDegree(draft.degrees);

  const removeDegree = useCallback(
    (degree: Degree) =>
      updateStudio((data) => ({ ...data, draft: removeDraftDegree(data.draft, degree.cents) })),
    [updateStudio],
  );

  const centerAddedChip = useStableCallback((degree: Degree, layout: LayoutRectangle) => {
    if (degree !== addedDegree || listSize === null) return;
    const x = Math.max(0, layout.x + (layout.width - listSize.width) / 2);
    scrollViewRef.current?.scrollTo({ x });
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      className="flex-1"
      contentContainerClassName="items-center gap-1.5 pl-4 pr-1.5"
    >
      {!isSamePitch(draft.periodCents, OCTAVE_CENTS) && (
        <AppText size="caption" color="detailText" className="pr-1.5">
          {t('tray.period', { period: formatPitch(getPeriodDegree(draft)) })}
        </AppText>
      )}
      {draft.degrees.map((degree) => (
        <DegreeChip
          key={degree.cents}
          degree={degree}
          onPlay={onPlay}
          onRemove={removeDegree}
          onMeasure={centerAddedChip}
        />
      ))}
      {draft.degrees.length === 1 && (
        <AppText size="detail" color="detailText" className="px-1.5">
          {t('tray.empty')}
        </AppText>
      )}
    </ScrollView>
  );
}
