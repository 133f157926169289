import {
  findMosPresetId,
  getMosPreset,
  listMosSizes,
  MOS_PRESET_IDS,
  resolveMosMode,
  type MosParameters,
  type MosPresetId,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '../../components/chip-row';
import type { ControlProps } from './control-props';
import { GeneratorControl } from './generator-control';
import { LabelledRow } from './labelled-row';
import { MosModeControl } from './mos-mode-control';

export function MosControls({ value, onChange }: ControlProps<MosParameters>): ReactElement {
  const { t } = useTranslation('explore');
  const mode = resolveMosMode(value);
  const sizeOptions = listMosSizes(value.generator).map(({ noteCount }) => ({
    value: noteCount,
    label: String(noteCount),
  }));

  return (
    <View className="gap-0.5">
      <GeneratorControl
        value={value.generator}
        onChange={(generator) => onChange({ ...value, generator })}
      />
      <ChipRow<MosPresetId | null>
        label={t('mos.preset')}
        options={MOS_PRESET_IDS.map((id) => ({ value: id, label: t(`mos.presets.${id}`) }))}
        value={findMosPresetId(value.generator)}
        onChange={(presetId) => presetId && onChange(getMosPreset(presetId, value.generator.unit))}
      />
      <LabelledRow label={t('mos.size')}>
        <ChipRow
          label={t('mos.size')}
          options={sizeOptions}
          value={mode.noteCount}
          onChange={(preferredNoteCount) => onChange({ ...value, preferredNoteCount })}
        />
      </LabelledRow>
      <MosModeControl mode={mode} onChange={(modeIndex) => onChange({ ...value, modeIndex })} />
    </View>
  );
}
