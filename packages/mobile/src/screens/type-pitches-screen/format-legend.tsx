import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SectionLabel } from '../../components/section-label';

const FORMAT_IDS = ['ratio', 'cents', 'steps', 'label'] as const;

export function FormatLegend(): ReactElement {
  const { t } = useTranslation('typePitches');
  return (
    <View className="gap-2">
      <SectionLabel label={t('formats.title')} />
      {FORMAT_IDS.map((formatId) => (
        <View key={formatId} accessible className="flex-row items-center gap-3">
          <View className="min-w-[64px] items-center rounded-full bg-controlBackground py-1">
            <AppText size="detail" weight="medium">
              {t(`formats.${formatId}.example`)}
            </AppText>
          </View>
          <AppText size="detail" color="detailText" className="flex-1">
            {t(`formats.${formatId}.description`)}
          </AppText>
        </View>
      ))}
      <AppText size="detail" color="detailText" className="pt-1">
        {t('periodHint')}
      </AppText>
    </View>
  );
}
