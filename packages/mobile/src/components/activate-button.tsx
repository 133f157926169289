import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';

interface ActivateButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  /** Whether the button's scale is already the active one. */
  isActive: boolean;
}

export function ActivateButton({ isActive, ...buttonProps }: ActivateButtonProps): ReactElement {
  const { t } = useTranslation(['common', 'library']);
  return (
    <Button
      variant={isActive ? 'secondary' : 'primary'}
      icon={isActive ? 'check-circle' : undefined}
      label={t(isActive ? 'library:detail.active' : 'actions.activate')}
      {...buttonProps}
    />
  );
}
