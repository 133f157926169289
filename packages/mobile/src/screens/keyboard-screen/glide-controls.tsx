import { GLIDE_MS_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlLabel } from '../../components/control-label';
import { SliderRow } from '../../components/slider-row';
import { Switch } from '../../components/switch';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';

const GLIDE_STEP_MS = 10;

export function GlideControls(): ReactElement {
  const { t } = useTranslation('keyboard');
  const updateSettings = useUpdateSettings();
  const isGlideOn = useSetting('glideOn');
  const glideMs = useSetting('glideMs');
  return (
    <SliderRow
      label={t('glide.time')}
      value={glideMs}
      range={GLIDE_MS_RANGE}
      step={GLIDE_STEP_MS}
      unit={t('glide.unit')}
      disabled={!isGlideOn}
      onChange={(value) => updateSettings({ glideMs: value })}
      leading={
        <>
          <ControlLabel label={t('glide.label')} helpText={t('glide.help')} />
          <Switch
            label={t('glide.label')}
            helpText={t('glide.help')}
            isOn={isGlideOn}
            onChange={(glideOn) => updateSettings({ glideOn })}
          />
        </>
      }
    />
  );
}
