import type { NumberRange } from '@kleisma/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../components/section-label';
import { SliderRow } from '../../components/slider-row';
import { Stepper } from '../../components/stepper';
import type { ControlProps } from './control-props';

interface IntegerControlProps extends ControlProps<number> {
  label: string;
  range: NumberRange;
}

/** A slider for sweeping through `range`, with a stepper for reaching an exact value. */
export function IntegerControl(props: IntegerControlProps): ReactElement {
  return (
    <View className="px-4">
      <SectionLabel label={props.label} />
      <SliderRow {...props} leading={null} trailing={<Stepper {...props} />} />
    </View>
  );
}
