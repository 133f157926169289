import {
  clampToRange,
  convertMidiPitchToHz,
  getNearestNote,
  isInRange,
  MIN_REPORTED_ERROR_CENTS,
  PITCH_CLASS_NAMES,
  ROOT_HZ_RANGE,
  ROOT_MIDI_NOTE_RANGE,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SectionLabel } from '../../components/section-label';
import { Stepper } from '../../components/stepper';
import { Touchable } from '../../components/touchable';
import { formatNoteName } from '../../formatting/note-name';
import { formatSignedNumber } from '../../formatting/numbers';

const OCTAVE_NUMBER_RANGE = {
  min: getNearestNote(ROOT_HZ_RANGE.min).octaveNumber,
  max: getNearestNote(ROOT_HZ_RANGE.max).octaveNumber,
};

interface NotePickerProps {
  frequencyHz: number;
  onChange: (frequencyHz: number) => void;
}

/** Picks a 12-TET note, and shows how far `frequencyHz` is from the nearest one. */
export function NotePicker({ frequencyHz, onChange }: NotePickerProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const { midiNote, pitchClassName, octaveNumber, offsetCents } = getNearestNote(frequencyHz);
  const octaveStartMidiNote = midiNote - PITCH_CLASS_NAMES.indexOf(pitchClassName);
  const isOnNote = Math.abs(offsetCents) < MIN_REPORTED_ERROR_CENTS;
  const noteName = formatNoteName(frequencyHz);
  const offset = formatSignedNumber(offsetCents, 1);

  function pickNote(pickedMidiNote: number): void {
    onChange(convertMidiPitchToHz(clampToRange(pickedMidiNote, ROOT_MIDI_NOTE_RANGE)));
  }

  return (
    <View className="gap-2">
      <SectionLabel label={t('root.note')} />
      <View role="radiogroup" aria-label={t('root.note')} className="-mx-0.5 flex-row flex-wrap">
        {PITCH_CLASS_NAMES.map((name, pitchClassIndex) => {
          const optionMidiNote = octaveStartMidiNote + pitchClassIndex;
          const isSelected = isOnNote && optionMidiNote === midiNote;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              disabled={!isInRange(optionMidiNote, ROOT_MIDI_NOTE_RANGE)}
              onPress={() => pickNote(optionMidiNote)}
              className="h-12 grow basis-[16%] p-0.5"
            >
              <View
                className={`flex-1 items-center justify-center rounded-key ${isSelected ? 'bg-accent' : 'bg-controlBackground'}`}
              >
                <AppText weight="medium" color={isSelected ? 'onAccent' : 'bodyText'}>
                  {name}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View className="flex-row items-center gap-3">
        <AppText weight="medium">{t('root.octave')}</AppText>
        <Stepper
          label={t('root.octave')}
          value={octaveNumber}
          range={OCTAVE_NUMBER_RANGE}
          onChange={(value) =>
            pickNote(midiNote + (value - octaveNumber) * PITCH_CLASS_NAMES.length)
          }
        />
        <AppText
          aria-label={t('root.nearestNote', { noteName, offset })}
          weight="semibold"
          className="flex-1 text-right"
        >
          {noteName}
          {!isOnNote && (
            <AppText size="detail" color="detailText">{` ${t('root.offset', { offset })}`}</AppText>
          )}
        </AppText>
      </View>
    </View>
  );
}
