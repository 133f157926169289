import {
  getMaxSnapErrorCents,
  MIN_REPORTED_ERROR_CENTS,
  setTuningOverride,
  type PitchContext,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTuningName } from '../formatting/tuning-name';
import { useSetting, useUpdateStudio } from '../hooks/use-studio';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/**
 * Says that a manual temperament applies to the pitches on screen, and offers Auto. It stays while
 * they happen to fit, so that the controls below it do not move during a drag.
 */
export function ManualTuningNotice({ context }: { context: PitchContext }): ReactElement | null {
  const { t } = useTranslation('explore');
  const updateStudio = useUpdateStudio();
  const { scale, tuningId } = context;
  if (useSetting('tuningMode') === 'auto' || tuningId === 'ji') return null;

  const movesNotes = getMaxSnapErrorCents(scale, tuningId) >= MIN_REPORTED_ERROR_CENTS;
  const color = movesNotes ? 'warning' : 'detailText';
  return (
    <Touchable
      hitSlop={{ top: 18, bottom: 4 }}
      className="flex-row items-center justify-center gap-1.5 px-4 py-0.5"
      onPress={() => updateStudio((data) => setTuningOverride(data, null))}
    >
      <Icon name="alert-triangle" size={13} color={color} />
      <AppText size="detail" color={color} numberOfLines={1} className="shrink">
        {t('manualTuning.message', { tuningName: formatTuningName(tuningId, scale) })}
      </AppText>
      <AppText size="detail" weight="semibold" color="accent">
        {t('manualTuning.action')}
      </AppText>
    </Touchable>
  );
}
