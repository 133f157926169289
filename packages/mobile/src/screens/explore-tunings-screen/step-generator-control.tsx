import {
  GENERATOR_DIVISION_COUNT_RANGE,
  getGeneratorCents,
  getGeneratorStepCountRange,
  roundGeneratorToDivision,
  type StepGenerator,
} from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app-text';
import { SliderRow } from '../../components/slider-row';
import { Stepper } from '../../components/stepper';
import type { ControlProps } from './control-props';

export function StepGeneratorControl({
  value,
  onChange,
}: ControlProps<StepGenerator>): ReactElement {
  const { t } = useTranslation('explore');
  const [rounding, setRounding] = useState({
    targetCents: getGeneratorCents(value),
    result: value,
  });

  /** Each division of a sweep rounds the same cents, so that rounding errors do not add up. */
  function changeDivisionCount(divisionCount: number): void {
    const targetCents = rounding.result === value ? rounding.targetCents : getGeneratorCents(value);
    const result = roundGeneratorToDivision(targetCents, divisionCount);
    setRounding({ targetCents, result });
    onChange(result);
  }

  const rows = [
    {
      caption: t('mos.generatorStepsCaption'),
      label: t('mos.generatorSteps'),
      range: getGeneratorStepCountRange(value.divisionCount),
      value: value.stepCount,
      onChange: (stepCount: number) => onChange({ ...value, stepCount }),
    },
    {
      caption: t('mos.divisionsCaption'),
      label: t('mos.divisions'),
      range: GENERATOR_DIVISION_COUNT_RANGE,
      value: value.divisionCount,
      onChange: changeDivisionCount,
    },
  ];

  return (
    <>
      {rows.map(({ caption, ...controlProps }) => (
        <SliderRow
          key={caption}
          {...controlProps}
          leading={
            <AppText aria-hidden weight="medium" className="min-w-[56px]">
              {caption}
            </AppText>
          }
          trailing={<Stepper {...controlProps} />}
        />
      ))}
    </>
  );
}
