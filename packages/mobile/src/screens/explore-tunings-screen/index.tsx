import {
  createRandomSeed,
  DEFAULT_GENERATOR_SETTINGS,
  generatePitches,
  randomizeGeneratorSettings,
  TUNING_FAMILY_IDS,
  type EqualDivision,
  type GeneratorSettings,
} from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { FormScrollView } from '../../components/form-scroll-view';
import { KeyStrip } from '../../components/keys/key-strip';
import { ManualTuningNotice } from '../../components/manual-tuning-notice';
import { SegmentedControl } from '../../components/segmented-control';
import { useHaptic } from '../../hooks/use-haptic';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { useIsTabletScreen } from '../../hooks/use-is-tablet-screen';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { useUnsavedScaleContext } from '../../hooks/use-unsaved-scale-context';
import { describeTuning } from './describe-tuning';
import { FamilyControls } from './family-controls';
import { TuningActions } from './tuning-actions';
import { TuningOverview } from './tuning-overview';

const MIN_REGULAR_HEIGHT = 600;

type ExploreTuningsScreenProps = StaticScreenProps<{ equalDivision: EqualDivision } | undefined>;

/** Only the controls scroll, so the pitch circle and the keys stay in view while they change. */
export function ExploreTuningsScreen({ route }: ExploreTuningsScreenProps): ReactElement {
  const { t } = useTranslation('explore');
  const triggerHaptic = useHaptic();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTabletScreen = useIsTabletScreen();
  const [screenSize, handleLayout] = useLayoutSize();
  const [settings, setSettings] = useState({ ...DEFAULT_GENERATOR_SETTINGS, ...route.params });
  const pitches = useMemo(() => generatePitches(settings), [settings]);
  const context = useUnsavedScaleContext(pitches);
  const description = describeTuning(settings);
  const isCompact = screenSize !== null && screenSize.height < MIN_REGULAR_HEIGHT;

  function changeSettings(changes: Partial<GeneratorSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  function selectRandomTuning(): void {
    const randomSettings = randomizeGeneratorSettings(settings, createRandomSeed());
    setSettings(randomSettings);
    triggerHaptic();
    AccessibilityInfo.announceForAccessibility(describeTuning(randomSettings).scaleName);
  }

  return (
    <View
      className={`w-full max-w-[640px] flex-1 self-center ${isTabletScreen ? 'gap-2 pb-2 pt-4' : ''}`}
      onLayout={handleLayout}
    >
      {screenSize && (
        <TuningOverview
          context={context}
          description={description}
          screenHeight={screenSize.height}
          isCompact={isCompact}
          onRandomize={selectRandomTuning}
        />
      )}
      {!isKeyboardVisible && (
        <>
          <ManualTuningNotice context={context} />
          <SegmentedControl
            label={t('family')}
            options={TUNING_FAMILY_IDS.map((value) => ({ value, label: t(`${value}.name`) }))}
            value={settings.familyId}
            className="mx-4 mb-1 mt-1.5"
            onChange={(familyId) => changeSettings({ familyId })}
          />
        </>
      )}
      <FormScrollView
        key={settings.familyId}
        className={`pb-3 pt-2 ${isTabletScreen ? 'gap-5' : 'gap-2.5'}`}
      >
        <FamilyControls settings={settings} isCompact={isCompact} onChange={changeSettings} />
      </FormScrollView>
      {!isKeyboardVisible && (
        <View
          className={`border-t border-divider px-4 ${isCompact ? 'gap-1 py-1' : 'gap-1.5 py-2'}`}
        >
          <KeyStrip context={context} />
          <TuningActions
            context={context}
            scaleName={description.scaleName}
            isCompact={isCompact}
          />
        </View>
      )}
    </View>
  );
}
