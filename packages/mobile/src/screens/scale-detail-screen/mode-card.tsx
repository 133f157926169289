import { createUserScale, rotateScalePitches, type Scale } from '@kleisma/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { PitchCircle } from '../../components/pitch-circle';
import { ScalePreviewButton } from '../../components/scale-preview-button';
import { SectionLabel } from '../../components/section-label';
import { Stepper } from '../../components/stepper';
import { formatPitch } from '../../formatting/numbers';
import { useAddScale } from '../../hooks/use-add-scale';
import { useShowMyScales } from '../../hooks/use-show-my-scales';

/** Previews and saves the same pitches with another degree as the root. */
export function ModeCard({ scale }: { scale: Scale }): ReactElement {
  const { t } = useTranslation('library');
  const addScale = useAddScale();
  const showMyScales = useShowMyScales();
  const [rootIndex, setRootIndex] = useState(1);

  const mode = useMemo(() => {
    const content = {
      ...rotateScalePitches(scale, rootIndex),
      name: t('mode.name', { name: scale.name, degree: rootIndex }),
      tradition: scale.tradition,
      isFixedTuning: scale.isFixedTuning,
    };
    return createUserScale(content, `${scale.id}/mode/${rootIndex}`, scale.updatedAt);
  }, [scale, rootIndex, t]);

  function saveMode(): void {
    const savedScale = addScale(mode);
    if (savedScale) showMyScales(savedScale.id);
  }

  return (
    <View className="gap-3 px-4">
      <SectionLabel label={t('mode.title')} />
      <Card className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <PitchCircle pitches={mode} size={56} />
          <AppText size="detail" color="detailText" numberOfLines={3} className="flex-1">
            {mode.degrees.slice(1).map(formatPitch).join('   ')}
          </AppText>
          <ScalePreviewButton scale={mode} />
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Stepper
            label={t('mode.label')}
            value={rootIndex}
            valueText={t('mode.value', { degree: rootIndex })}
            range={{ min: 1, max: scale.degrees.length - 1 }}
            onChange={setRootIndex}
          />
          <Button label={t('mode.save')} className="grow" onPress={saveMode} />
        </View>
      </Card>
    </View>
  );
}
