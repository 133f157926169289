import type { Scale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { SectionLabel } from '../../components/section-label';

export function ScaleSource({ scale }: { scale: Scale }): ReactElement | null {
  const { t } = useTranslation('library');
  const { reference, region, aliases = [] } = scale;
  if (!reference) return null;

  return (
    <View className="gap-2 px-4">
      <SectionLabel label={t('detail.source')} />
      <AppText size="detail" selectable>
        {reference}
      </AppText>
      {region !== undefined && (
        <AppText size="detail" color="detailText">
          {t('detail.region', { region })}
        </AppText>
      )}
      {aliases.length > 0 && (
        <AppText size="detail" color="detailText">
          {t('detail.aliases', { aliases: aliases.join(', ') })}
        </AppText>
      )}
    </View>
  );
}
