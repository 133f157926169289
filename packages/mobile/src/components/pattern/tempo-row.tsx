import { TEMPO_BPM_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '../../hooks/use-studio';
import { SliderRow } from '../slider-row';

interface TempoRowProps {
  /** Without the label the slider is longer, and the unit still names it. */
  isLabelShown?: boolean;
  className?: string;
}

export function TempoRow({ isLabelShown = true, className }: TempoRowProps): ReactElement {
  const { t } = useTranslation('patterns');
  const updateSettings = useUpdateSettings();
  const tempoBpm = useSetting('tempo');
  return (
    <SliderRow
      label={t('tempo.label')}
      leading={isLabelShown ? undefined : null}
      unit={t('tempo.unit')}
      helpText={t('tempo.help')}
      value={tempoBpm}
      range={TEMPO_BPM_RANGE}
      onChange={(tempo) => updateSettings({ tempo })}
      className={className}
    />
  );
}
