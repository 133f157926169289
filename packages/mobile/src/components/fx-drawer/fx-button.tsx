import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHelpProps } from '../../hooks/use-help-props';
import { Button } from '../button';

interface FxButtonProps {
  isOpen?: boolean;
  className?: string;
  onPress: () => void;
}

/** The pill that opens the FX drawer. */
export function FxButton({ isOpen = false, ...buttonProps }: FxButtonProps): ReactElement {
  const { t } = useTranslation('fx');
  const helpProps = useHelpProps(t('help'));
  return (
    <Button
      label={t('title')}
      icon="sliders"
      aria-expanded={isOpen}
      variant={isOpen ? 'primary' : 'secondary'}
      {...helpProps}
      {...buttonProps}
    />
  );
}
