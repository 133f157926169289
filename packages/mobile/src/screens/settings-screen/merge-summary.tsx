import type { RecordMerge } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';

const MAX_LISTED_RECORD_COUNT = 3;

interface MergeSummaryProps<Item> {
  title: string;
  merge: RecordMerge<Item>;
  renderArtwork: (record: Item) => ReactElement;
}

/** Lists the first scales or patterns that a restore adds, and counts its copies and skips. */
export function MergeSummary<Item extends { id: string; name: string }>({
  title,
  merge: { addedRecords, copyCount, skippedCount },
  renderArtwork,
}: MergeSummaryProps<Item>): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'preview' });
  const unlistedCount = addedRecords.length - MAX_LISTED_RECORD_COUNT;
  const notes = [
    ...(copyCount > 0 ? [t('copies', { count: copyCount })] : []),
    ...(skippedCount > 0 ? [t('skipped', { count: skippedCount })] : []),
  ];
  return (
    <View className="gap-2 rounded-card bg-controlBackground p-3.5">
      <AppText weight="semibold">{title}</AppText>
      {addedRecords.slice(0, MAX_LISTED_RECORD_COUNT).map((record) => (
        <View key={record.id} className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center">{renderArtwork(record)}</View>
          <AppText numberOfLines={1} ellipsizeMode="middle" className="flex-1">
            {record.name}
          </AppText>
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText color="detailText" className="pl-10">
          {t('moreNames', { count: unlistedCount })}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText size="detail" color="detailText">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}
