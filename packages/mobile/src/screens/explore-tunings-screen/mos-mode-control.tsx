import {
  countMosModes,
  createMosPitches,
  getMosStepPattern,
  hasEqualSteps,
  type MosMode,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Stepper } from '../../components/stepper';
import { formatCents } from '../../formatting/numbers';
import { getPitchColor } from '../../theme/pitch-color';
import { LabelledRow } from './labelled-row';

/** One bar a step, as wide as the step, in the colour of the degree that it starts from. */
function StepBars({ mode }: { mode: MosMode }): ReactElement {
  const stepPattern = getMosStepPattern(mode);
  return (
    <View aria-hidden className="flex-1 flex-row items-center gap-px">
      {createMosPitches(mode).degrees.map(({ cents }, degreeIndex) => {
        const isLarge = stepPattern[degreeIndex] === 'L' || hasEqualSteps(mode);
        return (
          <View
            key={degreeIndex}
            className={`rounded ${isLarge ? 'h-6' : 'h-3'}`}
            style={{
              flex: isLarge ? mode.largeStepCents : mode.smallStepCents,
              backgroundColor: getPitchColor(cents),
            }}
          />
        );
      })}
    </View>
  );
}

interface MosModeControlProps {
  mode: MosMode;
  onChange: (modeIndex: number) => void;
}

export function MosModeControl({ mode, onChange }: MosModeControlProps): ReactElement {
  const { t } = useTranslation('explore');
  const largeCents = formatCents(mode.largeStepCents);
  const smallCents = formatCents(mode.smallStepCents);
  return (
    <View className="gap-1">
      <LabelledRow label={t('mode')}>
        <View className="flex-row items-center gap-3 px-4">
          <StepBars mode={mode} />
          <Stepper
            label={t('mode')}
            helpText={t('mos.modeHelp')}
            range={{ min: 1, max: countMosModes(mode) }}
            value={mode.modeIndex + 1}
            onChange={(modeNumber) => onChange(modeNumber - 1)}
          />
        </View>
      </LabelledRow>
      {hasEqualSteps(mode) ? (
        <AppText size="detail" color="detailText" className="px-4">
          {t('mos.equalStepSizes', { cents: largeCents })}
        </AppText>
      ) : (
        <View className="flex-row flex-wrap justify-between gap-x-3 px-4">
          <AppText size="detail" weight="medium" className="max-w-full tracking-[2px]">
            {getMosStepPattern(mode)}
          </AppText>
          <AppText size="detail" color="detailText" isTabular>
            {t('mos.stepSizes', { largeCents, smallCents })}
          </AppText>
        </View>
      )}
    </View>
  );
}
