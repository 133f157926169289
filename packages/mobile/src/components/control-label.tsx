import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useHelpProps } from '../hooks/use-help-props';
import { AppText } from './app-text';

interface ControlLabelProps {
  label: string;
  helpText?: string;
}

/** The visible name beside a control. A long press shows `helpText`. */
export function ControlLabel({ label, helpText }: ControlLabelProps): ReactElement {
  const helpProps = useHelpProps(helpText);
  return (
    <Pressable tabIndex={-1} hitSlop={{ top: 12, bottom: 12 }} {...helpProps}>
      <AppText weight="medium">{label}</AppText>
    </Pressable>
  );
}
