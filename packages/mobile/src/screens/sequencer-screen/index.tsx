import { getPatternStepIndex } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/button';
import { FxDrawer } from '../../components/fx-drawer';
import { FxBar } from '../../components/fx-drawer/fx-bar';
import { PatternToolbar } from '../../components/pattern/pattern-toolbar';
import { RebindNotice } from '../../components/pattern/rebind-notice';
import { TempoRow } from '../../components/pattern/tempo-row';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { usePlayhead } from '../../hooks/use-playhead';
import { ModePicker } from './mode-picker';
import { StepGrid } from './step-grid';
import { StepOverview } from './step-overview';
import { StepSettingsRow } from './step-settings-row';

export function SequencerScreen(): ReactElement {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const playhead = usePlayhead(getPatternStepIndex);
  const [isFxOpen, setIsFxOpen] = useState(false);
  return (
    <View className="flex-1">
      <RebindNotice />
      <PatternToolbar>
        <Button
          icon={isNarrowScreen ? undefined : 'share'}
          label={t('exportMidi')}
          onPress={() => navigation.navigate('Export')}
        />
      </PatternToolbar>
      <View
        accessibilityElementsHidden={isFxOpen}
        importantForAccessibility={isFxOpen ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2.5 px-4 pb-3">
          <StepOverview playhead={playhead} />
          <StepGrid playhead={playhead} />
          <View className="gap-1">
            <ModePicker />
            <TempoRow />
            <StepSettingsRow />
          </View>
        </ScrollView>
        <FxBar onPress={() => setIsFxOpen(true)} />
      </View>
      {isFxOpen && <FxDrawer onClose={() => setIsFxOpen(false)} />}
    </View>
  );
}
