import type { ImportOutcome } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { PitchCircle } from '../../components/pitch-circle';
import { i18n } from '../../locales/i18n';

const STATUS_ICONS = {
  refused: { name: 'x-circle', color: 'danger' },
  adjusted: { name: 'alert-circle', color: 'warning' },
  duplicate: { name: 'minus-circle', color: 'detailText' },
  added: { name: 'check-circle', color: 'success' },
} as const;

function formatStatus(outcome: ImportOutcome): string {
  if (outcome.status === 'refused') return i18n.t('tuningFiles:import.outcomes.refused');
  return i18n.t(`tuningFiles:import.outcomes.${outcome.status}`, {
    name: outcome.scale.name,
    noteCount: i18n.t('noteCount', { count: outcome.scale.degrees.length }),
  });
}

/** Returns why the file was refused or how it was adjusted, or `null` if it was neither. */
function formatReason(outcome: ImportOutcome): string | null {
  if (outcome.status === 'refused') {
    return i18n.t(`tuningFiles:errors.${outcome.error.code}`, outcome.error.values);
  }
  if (outcome.status !== 'adjusted') return null;
  return outcome.adjustments
    .map(({ code, count }) => i18n.t(`tuningFiles:adjustments.${code}`, { count }))
    .join(' ');
}

export function OutcomeRow({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const statusIcon = STATUS_ICONS[outcome.status];
  const reason = formatReason(outcome);
  return (
    <View
      accessible
      tabIndex={0}
      className="flex-row items-center gap-3.5 border-b border-divider px-4 py-2.5"
    >
      {outcome.status === 'refused' ? (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-controlBackground">
          <Icon name="file" color="detailText" />
        </View>
      ) : (
        <PitchCircle pitches={outcome.scale} size={44} />
      )}
      <View className="flex-1">
        <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
          {outcome.fileName}
        </AppText>
        <AppText size="detail" color={reason === null ? 'detailText' : statusIcon.color}>
          {formatStatus(outcome)}
        </AppText>
        {reason !== null && (
          <AppText size="detail" color="detailText">
            {reason}
          </AppText>
        )}
      </View>
      <Icon {...statusIcon} />
    </View>
  );
}
