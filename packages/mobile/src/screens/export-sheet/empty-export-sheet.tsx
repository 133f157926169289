import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { useGoBack } from '../../hooks/use-go-back';

export function EmptyExportSheet(): ReactElement {
  const { t } = useTranslation('export', { keyPrefix: 'empty' });
  const goBack = useGoBack();
  const header = (
    <View className="items-center gap-3 pt-3">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-controlBackground">
        <Icon name="music" size={22} color="detailText" />
      </View>
      <SheetTitle title={t('title')} />
    </View>
  );
  const footer = <Button size="large" variant="primary" label={t('action')} onPress={goBack} />;
  return (
    <Sheet title={t('title')} header={header} footer={footer}>
      <AppText color="detailText" className="pb-2 text-center">
        {t('message')}
      </AppText>
    </Sheet>
  );
}
