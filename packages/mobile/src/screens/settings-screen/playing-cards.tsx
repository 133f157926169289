import { PERCENT_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { CardHeading } from '../../components/card-heading';
import { SliderRow } from '../../components/slider-row';
import { Switch } from '../../components/switch';
import { useHaptic } from '../../hooks/use-haptic';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';

export function VolumeCard(): ReactElement {
  const { t } = useTranslation('settings');
  const masterVolume = useSetting('masterVolume');
  const updateSettings = useUpdateSettings();
  return (
    <Card className="px-3.5 pb-1 pt-3.5">
      <CardHeading icon={masterVolume === 0 ? 'volume-x' : 'volume-2'} title={t('volume.title')} />
      <SliderRow
        label={t('volume.title')}
        leading={null}
        value={Math.round(masterVolume * PERCENT_RANGE.max)}
        range={PERCENT_RANGE}
        unit={t('volume.unit')}
        onChange={(percent) => updateSettings({ masterVolume: percent / PERCENT_RANGE.max })}
      />
    </Card>
  );
}

export function HapticsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const hapticsOn = useSetting('hapticsOn');
  const updateSettings = useUpdateSettings();
  const triggerHaptic = useHaptic();

  function setHapticsOn(isOn: boolean): void {
    updateSettings({ hapticsOn: isOn });
    triggerHaptic();
  }

  return (
    <Card className="p-3.5">
      <CardHeading
        icon="smartphone"
        title={t('haptics.title')}
        description={t('haptics.description')}
        trailing={<Switch label={t('haptics.title')} isOn={hapticsOn} onChange={setHapticsOn} />}
      />
    </Card>
  );
}
