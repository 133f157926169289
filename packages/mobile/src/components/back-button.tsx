import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../hooks/use-go-back';
import { IconButton } from './icon-button';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon="chevron-left" label={t('actions.back')} onPress={goBack} />;
}
