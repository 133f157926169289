import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { CardHeading } from '../../components/card-heading';
import { Icon } from '../../components/icon';

const STATEMENTS = [
  { textKey: 'permissions', icon: 'mic-off' },
  { textKey: 'cloudBackup', icon: 'cloud-off' },
  { textKey: 'transfer', icon: 'repeat' },
] as const;

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Card className="gap-3 p-3.5">
      <CardHeading icon="shield" title={t('title')} />
      <AppText size="detail">{t('description')}</AppText>
      {STATEMENTS.map(({ textKey, icon }) => (
        <View key={textKey} className="flex-row items-center gap-3">
          <View className="w-9 items-center">
            <Icon name={icon} size={16} color="detailText" />
          </View>
          <AppText size="detail" color="detailText" className="flex-1">
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
