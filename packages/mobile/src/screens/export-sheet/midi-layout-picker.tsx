import { MIDI_LAYOUTS, type MidiLayout } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { SegmentedControl } from '../../components/segmented-control';
import { useActivePitchContext } from '../../hooks/use-pitch-context';
import { useExportTuningFile } from '../tuning-files/use-export-tuning-file';

interface MidiLayoutPickerProps {
  midiLayout: MidiLayout;
  onChange: (midiLayout: MidiLayout) => void;
}

export function MidiLayoutPicker({ midiLayout, onChange }: MidiLayoutPickerProps): ReactElement {
  const { t } = useTranslation('export');
  const context = useActivePitchContext();
  const exportTuningFile = useExportTuningFile();
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('layout')}
        options={MIDI_LAYOUTS.map((value) => ({ value, label: t(`layouts.${value}.label`) }))}
        value={midiLayout}
        onChange={onChange}
      />
      <AppText size="detail" color="detailText">
        {t(`layouts.${midiLayout}.description`)}
      </AppText>
      {midiLayout === 'scaleSteps' && (
        <Button
          icon="file-text"
          label={t('exportTuningFile')}
          className="self-start"
          onPress={() => void exportTuningFile(context)}
        />
      )}
    </View>
  );
}
