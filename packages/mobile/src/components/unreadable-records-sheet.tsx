import {
  RECORD_KINDS,
  UNREADABLE_REASONS,
  type UnreadableReason,
  type UnreadableRecord,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Sheet } from './sheet';

const REASON_ICONS: Record<UnreadableReason, IconName> = {
  newerVersion: 'arrow-up-circle',
  readFailed: 'hard-drive',
  invalid: 'alert-triangle',
};

interface ReasonSummaryProps {
  reason: UnreadableReason;
  records: readonly UnreadableRecord[];
}

/** Counts the `records` that have `reason`, by kind. */
function ReasonSummary({ reason, records }: ReasonSummaryProps): ReactElement | null {
  const { t } = useTranslation('storage', { keyPrefix: 'unreadable' });
  const kindTexts = RECORD_KINDS.flatMap((kind) => {
    const matches = records.filter((record) => record.reason === reason && record.kind === kind);
    return matches.length === 0 ? [] : t(`kinds.${kind}`, { count: matches.length });
  });
  if (kindTexts.length === 0) return null;
  return (
    <View className="flex-row items-center gap-3.5 rounded-card bg-controlBackground p-3.5">
      <Icon name={REASON_ICONS[reason]} size={20} color="warning" />
      <View className="flex-1 gap-0.5">
        <AppText weight="medium">{t(`reasons.${reason}.title`)}</AppText>
        <AppText size="detail">{kindTexts.join(' · ')}</AppText>
        <AppText size="detail" color="detailText">
          {t(`reasons.${reason}.advice`)}
        </AppText>
      </View>
    </View>
  );
}

interface UnreadableRecordsSheetProps {
  records: readonly UnreadableRecord[];
  onDone: () => void;
}

export function UnreadableRecordsSheet({
  records,
  onDone,
}: UnreadableRecordsSheetProps): ReactElement {
  const { t } = useTranslation('storage', { keyPrefix: 'unreadable' });
  return (
    <Sheet
      title={t('summary', { count: records.length })}
      footer={<Button size="large" variant="primary" label={t('done')} onPress={onDone} />}
    >
      <AppText color="detailText">{t('intro')}</AppText>
      <View className="gap-2">
        {UNREADABLE_REASONS.map((reason) => (
          <ReasonSummary key={reason} reason={reason} records={records} />
        ))}
      </View>
      {records.some((record) => record.kind === 'scale') && (
        <AppText size="detail" color="detailText">
          {t('scaleNote')}
        </AppText>
      )}
    </Sheet>
  );
}
