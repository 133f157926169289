import {
  BUILT_IN_SCALES,
  createScaleSearchIndex,
  listTraditions,
  parseEqualDivisionQuery,
  searchScales,
  sortByLatestUpdate,
} from '@kleisma/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { ChipRow } from '../../components/chip-row';
import { EmptyState } from '../../components/empty-state';
import { SegmentedControl } from '../../components/segmented-control';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { useStudio } from '../../hooks/use-studio';
import { ExploreCard } from './explore-card';
import { LibraryTitleRow } from './library-title-row';
import { NoSavedScales } from './no-saved-scales';
import { ScaleList } from './scale-list';
import { SearchField } from './search-field';

const SEGMENTS = ['builtIn', 'myScales'] as const;

type Segment = (typeof SEGMENTS)[number];

/** With `savedScaleId`, it opens on My Scales with that row in view. */
export function ScaleBrowser({ savedScaleId }: { savedScaleId?: string }): ReactElement {
  const { t } = useTranslation('library');
  const isKeyboardVisible = useIsKeyboardVisible();
  const userScales = useStudio((data) => data.userScales);
  const [segment, setSegment] = useState<Segment>(savedScaleId ? 'myScales' : 'builtIn');
  const [typedQuery, setTypedQuery] = useState('');
  const [chosenTradition, setChosenTradition] = useState<string | null>(null);

  const { searchIndex, traditions } = useMemo(() => {
    const scales =
      segment === 'builtIn' ? BUILT_IN_SCALES : sortByLatestUpdate(userScales.values());
    return { searchIndex: createScaleSearchIndex(scales), traditions: listTraditions(scales) };
  }, [segment, userScales]);
  const query = useDeferredValue(typedQuery.trim());
  const tradition = traditions.find((name) => name === chosenTradition) ?? null;
  const matchingScales = useMemo(
    () => searchScales(searchIndex, { query, tradition }),
    [searchIndex, query, tradition],
  );

  function clearFilter(): void {
    setTypedQuery('');
    setChosenTradition(null);
  }

  function renderResults(): ReactElement {
    const equalDivision = parseEqualDivisionQuery(query);
    const isUnfiltered = query === '' && tradition === null;
    const hasExploreCard = equalDivision !== null || (segment === 'builtIn' && isUnfiltered);
    if (searchIndex.length === 0 && !hasExploreCard) return <NoSavedScales />;
    if (matchingScales.length === 0 && !hasExploreCard) {
      return (
        <EmptyState artwork="search" message={t('noResults.message', { query })}>
          <Button size="large" label={t('noResults.action')} onPress={clearFilter} />
        </EmptyState>
      );
    }
    return (
      <ScaleList
        scales={matchingScales}
        filterKey={JSON.stringify([segment, query, tradition])}
        initialScaleId={savedScaleId}
        header={hasExploreCard ? <ExploreCard equalDivision={equalDivision} /> : null}
      />
    );
  }

  return (
    <View className="flex-1">
      <View className="gap-2.5 px-4 pb-1 pt-3">
        {!isKeyboardVisible && <LibraryTitleRow />}
        <SegmentedControl
          label={t('segments.label')}
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        <SearchField query={typedQuery} onChange={setTypedQuery} />
      </View>
      {traditions.length > 0 ? (
        <ChipRow
          label={t('traditionFilter')}
          options={[
            { value: null, label: t('allTraditions') },
            ...traditions.map((name) => ({ value: name, label: name })),
          ]}
          value={tradition}
          onChange={setChosenTradition}
        />
      ) : (
        <View className="h-1.5" />
      )}
      {renderResults()}
    </View>
  );
}
