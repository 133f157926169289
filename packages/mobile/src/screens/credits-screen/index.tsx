import { BUILT_IN_SCALES } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { ScreenSection, ScrollingScreen } from '../../components/scrolling-screen';
import { CREDIT_SECTIONS, CREDITS, type Credit } from './credits';

function CreditRow({ credit, hasDivider }: { credit: Credit; hasDivider: boolean }): ReactElement {
  return (
    <View accessible className={`gap-0.5 py-3 ${hasDivider ? 'border-t border-divider' : ''}`}>
      <View className="flex-row items-center gap-3">
        <AppText weight="medium" className="flex-1">
          {credit.title}
        </AppText>
        {credit.license !== undefined && (
          <View className="rounded-full bg-controlBackground px-2.5 py-1">
            <AppText size="caption" weight="medium" color="detailText">
              {credit.license}
            </AppText>
          </View>
        )}
      </View>
      <AppText size="detail" color="detailText">
        {credit.authors}
      </AppText>
    </View>
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  return (
    <ScrollingScreen title={t('title')}>
      <View className="gap-2">
        <AppText>{t('intro', { count: BUILT_IN_SCALES.length })}</AppText>
        <AppText size="detail" color="detailText">
          {t('caveat')}
        </AppText>
      </View>
      {CREDIT_SECTIONS.map((section) => (
        <ScreenSection key={section} title={t(`sections.${section}`)}>
          <Card className="px-3.5">
            {CREDITS[section].map((credit, index) => (
              <CreditRow key={credit.title} credit={credit} hasDivider={index > 0} />
            ))}
          </Card>
        </ScreenSection>
      ))}
    </ScrollingScreen>
  );
}
