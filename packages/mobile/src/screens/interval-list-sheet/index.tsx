import { listIntervalPoints, ZOOM_RANGE, type IntervalPoint } from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SegmentedControl } from '../../components/segmented-control';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { useIntervalActions } from '../../hooks/use-interval-actions';
import { IntervalRow } from './interval-row';

type SortKey = keyof Pick<IntervalPoint, 'cents' | 'complexity'>;

/** The intervals of one zoom level as rows that act like their dots. */
export function IntervalListSheet({ route }: StaticScreenProps<{ zoom: number }>): ReactElement {
  const { zoom } = route.params;
  const { t } = useTranslation('galaxy');
  const actions = useIntervalActions();
  const [sortKey, setSortKey] = useState<SortKey>('cents');
  const points = useMemo(
    () => [...listIntervalPoints(zoom)].sort((first, second) => first[sortKey] - second[sortKey]),
    [sortKey, zoom],
  );

  const header = (
    <View className="flex-row items-baseline justify-between">
      <SheetTitle title={t('intervalList.title')} />
      <AppText size="detail" color="detailText">
        {t('intervalList.summary', { intervalCount: points.length, zoom })}
      </AppText>
    </View>
  );
  const zoomHint = (
    <AppText size="detail" color="detailText" className="p-4 text-center">
      {t('intervalList.zoomForMore')}
    </AppText>
  );

  return (
    <Sheet title={t('intervalList.title')} header={header} layout="list">
      <SegmentedControl
        label={t('intervalList.sortLabel')}
        options={[
          { value: 'cents', label: t('intervalList.pitch') },
          { value: 'complexity', label: t('intervalList.consonance') },
        ]}
        value={sortKey}
        onChange={setSortKey}
        className="mx-4 mb-2"
      />
      {/* The key starts each sort order at its first row. */}
      <FlashList
        key={sortKey}
        data={points}
        keyExtractor={(point) => String(point.cents)}
        renderItem={({ item }) => <IntervalRow point={item} actions={actions} />}
        ListFooterComponent={zoom < ZOOM_RANGE.max ? zoomHint : null}
      />
    </Sheet>
  );
}
