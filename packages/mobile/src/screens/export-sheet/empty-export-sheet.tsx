import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';

export function EmptyExportSheet(): ReactElement {
  const { t } = useTranslation('export', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  const footer = (
    <Button size="large" variant="primary" label={t('action')} onPress={navigation.goBack} />
  );
  return (
    <Sheet title={t('title')} footer={footer}>
      <AppText color="detailText">{t('message')}</AppText>
    </Sheet>
  );
}
