import { SOUND_IDS } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/segmented-control';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';

export function SoundPicker(): ReactElement {
  const { t } = useTranslation('keyboard');
  const updateSettings = useUpdateSettings();
  const selectedSound = useSetting('sound');
  return (
    <SegmentedControl
      label={t('sound.label')}
      helpText={t('sound.help')}
      options={SOUND_IDS.map((sound) => ({ value: sound, label: t(`sound.${sound}`) }))}
      value={selectedSound}
      onChange={(sound) => updateSettings({ sound })}
    />
  );
}
