import {
  FIRST_HARMONIC_RANGE,
  getSegmentNoteCount,
  getSegmentNoteCountRange,
  HARMONIC_SERIES_IDS,
  type HarmonicSegment,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlLabel } from '../../components/control-label';
import { SegmentedControl } from '../../components/segmented-control';
import { Switch } from '../../components/switch';
import type { ControlProps } from './control-props';
import { IntegerControl } from './integer-control';

export function HarmonicSegmentControls({
  value,
  onChange,
}: ControlProps<HarmonicSegment>): ReactElement {
  const { t } = useTranslation('explore');
  const noteCount = getSegmentNoteCount(value);
  const spansOneOctave = value.preferredNoteCount === null;
  const octaveLabelProps = {
    label: t('harmonicSegment.oneOctave'),
    helpText: t('harmonicSegment.oneOctaveHelp'),
  };

  return (
    <>
      <IntegerControl
        label={t(`harmonicSegment.firstMember.${value.seriesId}`)}
        range={FIRST_HARMONIC_RANGE}
        value={value.firstHarmonic}
        onChange={(firstHarmonic) => onChange({ ...value, firstHarmonic })}
      />
      <SegmentedControl
        label={t('harmonicSegment.series')}
        options={HARMONIC_SERIES_IDS.map((id) => ({
          value: id,
          label: t(`harmonicSegment.seriesNames.${id}`),
        }))}
        value={value.seriesId}
        className="mx-4"
        onChange={(seriesId) => onChange({ ...value, seriesId })}
      />
      <View className="min-h-[44px] flex-row items-center justify-between px-4">
        <ControlLabel {...octaveLabelProps} />
        <Switch
          {...octaveLabelProps}
          isOn={spansOneOctave}
          onChange={(isOn) => onChange({ ...value, preferredNoteCount: isOn ? null : noteCount })}
        />
      </View>
      {!spansOneOctave && (
        <IntegerControl
          label={t('harmonicSegment.noteCount')}
          range={getSegmentNoteCountRange(value.firstHarmonic)}
          value={noteCount}
          onChange={(preferredNoteCount) => onChange({ ...value, preferredNoteCount })}
        />
      )}
    </>
  );
}
