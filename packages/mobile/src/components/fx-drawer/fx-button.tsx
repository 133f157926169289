import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHelpProps } from '../../hooks/use-help-props';
import { Button } from '../button';

interface FxButtonProps {
  className?: string;
  onPress: () => void;
}

/** The pill that opens the FX drawer. */
export function FxButton(buttonProps: FxButtonProps): ReactElement {
  const { t } = useTranslation('fx');
  const helpProps = useHelpProps(t('help'));
  return <Button label={t('title')} icon="sliders" {...helpProps} {...buttonProps} />;
}
