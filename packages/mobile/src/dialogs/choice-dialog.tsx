import type { ReactElement } from 'react';

import { AppText } from '../components/app-text';
import { Icon, type IconName } from '../components/icon';
import { ListRow } from '../components/list-row';
import type { LabelledOption } from '../components/segmented-control';
import { Sheet } from '../components/sheet';

export interface Choice<Value> extends LabelledOption<Value> {
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  /** When given, the dialog is a picker that marks this value. Otherwise it is an action menu. */
  selectedValue?: Value;
}

interface ChoiceDialogProps<Value> extends ChoiceRequest<Value> {
  onSubmit: (value: Value) => void;
}

export function ChoiceDialog<Value extends string | number>({
  title,
  message,
  choices,
  selectedValue,
  onSubmit,
}: ChoiceDialogProps<Value>): ReactElement {
  const isPicker = selectedValue !== undefined;
  return (
    <Sheet title={title} layout="menu">
      {message !== undefined && (
        <AppText color="detailText" className="px-4 pb-3">
          {message}
        </AppText>
      )}
      {choices.map(({ value, isDestructive, ...rowProps }) => (
        <ListRow
          key={value}
          role={isPicker ? 'radio' : 'button'}
          aria-checked={isPicker ? value === selectedValue : undefined}
          color={isDestructive ? 'danger' : 'bodyText'}
          trailing={value === selectedValue && <Icon name="check" color="accent" />}
          onPress={() => onSubmit(value)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
