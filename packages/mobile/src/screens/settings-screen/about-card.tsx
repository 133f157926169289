import { DEFAULT_SCALE_ID, getBuiltInScale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import packageJson from '../../../package.json';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { PitchCircle } from '../../components/pitch-circle';

export function AboutCard(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Card className="items-center gap-2 p-4">
      <PitchCircle pitches={getBuiltInScale(DEFAULT_SCALE_ID)} size={104} />
      <View className="items-center">
        <AppText size="title" weight="display">
          {t('appName')}
        </AppText>
        <AppText size="detail">{t('version', { version: packageJson.version })}</AppText>
      </View>
      <AppText size="detail" color="detailText" className="max-w-[240px] text-center">
        {t('nameOrigin')}
      </AppText>
    </Card>
  );
}
