import {
  DEGREE_COUNT_RANGE,
  findNamedPeriodId,
  formatPitchText,
  NAMED_PERIOD_IDS,
  NAMED_PERIODS,
  parsePeriodText,
  PitchTextError,
  tryParseText,
  type Degree,
  type EqualDivision,
} from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PITCH_INPUT_PROPS } from '../../components/pitch-input-props';
import { SectionLabel } from '../../components/section-label';
import { SegmentedControl } from '../../components/segmented-control';
import { TextField } from '../../components/text-field';
import { formatCentsWithUnit } from '../../formatting/numbers';
import { formatPitchTextError } from '../../formatting/pitch-text-error';
import type { ControlProps } from './control-props';
import { IntegerControl } from './integer-control';

const PERIOD_OPTION_IDS = [...NAMED_PERIOD_IDS, 'typed'] as const;

/** The field's text, and the last valid period. It applies only while that period is selected. */
interface PeriodEntry {
  text: string;
  period: Degree;
  error: PitchTextError | null;
}

export function EqualDivisionControls({
  value,
  onChange,
}: ControlProps<EqualDivision>): ReactElement {
  const { t } = useTranslation('explore');
  const { divisionCount, period } = value;
  const [latestEntry, setLatestEntry] = useState<PeriodEntry | null>(null);
  const entry = latestEntry?.period === period ? latestEntry : null;
  const selectedOptionId = entry ? 'typed' : (findNamedPeriodId(period) ?? 'typed');

  function changePeriodText(text: string): void {
    const result = tryParseText(parsePeriodText, text);
    if (result instanceof PitchTextError) {
      setLatestEntry({ text, period, error: result });
    } else {
      setLatestEntry({ text, period: result, error: null });
      onChange({ divisionCount, period: result });
    }
  }

  function selectPeriodOption(optionId: (typeof PERIOD_OPTION_IDS)[number]): void {
    if (optionId === 'typed') {
      setLatestEntry({ text: formatPitchText(period), period, error: null });
    } else {
      setLatestEntry(null);
      onChange({ divisionCount, period: NAMED_PERIODS[optionId] });
    }
  }

  return (
    <>
      <IntegerControl
        label={t('equalDivision.divisions')}
        range={DEGREE_COUNT_RANGE}
        value={divisionCount}
        onChange={(count) => onChange({ divisionCount: count, period })}
      />
      <View className="gap-2 px-4">
        <SectionLabel label={t('equalDivision.period')} />
        <SegmentedControl
          label={t('equalDivision.period')}
          helpText={t('equalDivision.periodHelp')}
          options={PERIOD_OPTION_IDS.map((id) => ({
            value: id,
            label: t(`equalDivision.periods.${id}`),
          }))}
          value={selectedOptionId}
          onChange={selectPeriodOption}
        />
      </View>
      {selectedOptionId === 'typed' && (
        <View className="px-4">
          <TextField
            {...PITCH_INPUT_PROPS}
            label={t('equalDivision.typedPeriod')}
            value={entry?.text ?? formatPitchText(period)}
            suffix={entry?.error ? undefined : formatCentsWithUnit(period.cents)}
            errorMessage={entry?.error && formatPitchTextError(entry.error)}
            autoFocus={entry !== null}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={changePeriodText}
          />
        </View>
      )}
    </>
  );
}
