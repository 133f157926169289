import {
  getNearestNote,
  getPeriodDegree,
  getSoundingCents,
  MIN_REPORTED_ERROR_CENTS,
  transposeFrequencyHz,
  type PitchContext,
} from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { PitchDot } from '../../components/pitch-dot';
import { Touchable } from '../../components/touchable';
import {
  formatCents,
  formatFrequencyHz,
  formatPitch,
  formatRatio,
  formatSignedNumber,
} from '../../formatting/numbers';
import { useAudition } from '../../hooks/use-audition';
import { getPitchColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';

export const COLUMN_CLASSES = {
  degree: 'w-[17%]',
  cents: 'w-[20%]',
  sounding: 'w-[22%]',
  step: 'w-[17%]',
  note: 'w-[24%]',
};

/** A longer ratio would wrap inside a number in the cents column, so it gets its own line. */
const MAX_COLUMN_RATIO_LENGTH = 9;

interface TableCellProps {
  column: keyof typeof COLUMN_CLASSES;
  text: string | null;
  caption?: string | null;
}

function TableCell({ column, text, caption }: TableCellProps): ReactElement {
  return (
    <View className={COLUMN_CLASSES[column]}>
      <AppText size="detail" weight="medium" isTabular className="text-right">
        {text}
      </AppText>
      {caption ? (
        <AppText size="caption" color="detailText" className="text-right">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

interface DegreeRowProps {
  context: PitchContext;
  /** A degree index, or the degree count for the period. */
  rowIndex: number;
  isLit: boolean;
}

export const DegreeRow = memo(function DegreeRow({
  context,
  rowIndex,
  isLit,
}: DegreeRowProps): ReactElement {
  const { t } = useTranslation('library');
  const auditionNote = useAudition();

  const isPeriod = rowIndex === context.scale.degrees.length;
  const degree = isPeriod ? getPeriodDegree(context.scale) : context.scale.degrees[rowIndex];
  const soundingCents = isPeriod ? degree.cents : getSoundingCents(context, rowIndex);
  const shiftCents = soundingCents - degree.cents;
  const isShifted = Math.abs(shiftCents) >= MIN_REPORTED_ERROR_CENTS;
  const stepText =
    rowIndex === 0 ? null : formatCents(soundingCents - getSoundingCents(context, rowIndex - 1));
  const ratioText = formatRatio(degree);
  const isRatioLong = ratioText !== null && ratioText.length > MAX_COLUMN_RATIO_LENGTH;
  const frequencyHz = transposeFrequencyHz(context.rootHz, soundingCents);
  const { pitchClassName, offsetCents } = getNearestNote(frequencyHz);
  const noteText =
    Math.round(offsetCents) === 0
      ? pitchClassName
      : `${pitchClassName} ${formatSignedNumber(offsetCents)}¢`;

  return (
    <Touchable
      aria-label={t(isPeriod ? 'table.periodLabel' : 'table.rowLabel', {
        degree: rowIndex,
        written: formatPitch(degree),
        sounding: formatCents(soundingCents),
        note: noteText,
      })}
      onPress={() => auditionNote(frequencyHz)}
      className="-mx-2 min-h-[44px] rounded-cell px-2 py-1.5"
      style={{ backgroundColor: getPitchColor(soundingCents, isLit ? RESTING_PITCH_OPACITY : 0) }}
    >
      <View className="flex-row items-start">
        <View className={COLUMN_CLASSES.degree}>
          <View className="flex-row items-center gap-2">
            <PitchDot cents={soundingCents} size={10} />
            <AppText size={isPeriod ? 'detail' : 'body'} weight="semibold">
              {isPeriod ? t('table.period') : rowIndex}
            </AppText>
          </View>
          {degree.label !== null && (
            <AppText size="caption" color="detailText" numberOfLines={2}>
              {degree.label}
            </AppText>
          )}
        </View>
        <TableCell
          column="cents"
          text={formatCents(degree.cents)}
          caption={isRatioLong ? null : ratioText}
        />
        <TableCell
          column="sounding"
          text={formatCents(soundingCents)}
          caption={isShifted ? formatSignedNumber(shiftCents, 1) : null}
        />
        <TableCell column="step" text={stepText} />
        <TableCell
          column="note"
          text={noteText}
          caption={t('table.frequency', { frequency: formatFrequencyHz(frequencyHz) })}
        />
      </View>
      {isRatioLong && (
        <AppText
          size="caption"
          color="detailText"
          className="min-w-[37%] self-start pb-2 text-right"
        >
          {ratioText}
        </AppText>
      )}
    </Touchable>
  );
});
