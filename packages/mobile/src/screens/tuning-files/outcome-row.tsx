import type { ImportOutcome } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { PitchCircle } from '../../components/pitch-circle';
import { formatOutcomeStatus, listOutcomeDetails } from './outcome-text';

const STATUS_ICONS = {
  refused: { name: 'x-circle', color: 'danger' },
  adjusted: { name: 'alert-circle', color: 'warning' },
  duplicate: { name: 'minus-circle', color: 'detailText' },
  added: { name: 'check-circle', color: 'success' },
} as const;

export function OutcomeRow({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const statusIcon = STATUS_ICONS[outcome.status];
  const details = listOutcomeDetails(outcome);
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
        <AppText size="detail" color={outcome.status === 'added' ? 'detailText' : statusIcon.color}>
          {formatOutcomeStatus(outcome)}
        </AppText>
        {details.length > 0 && (
          <AppText size="detail" color="detailText">
            {details.join(' ')}
          </AppText>
        )}
      </View>
      <Icon {...statusIcon} />
    </View>
  );
}
