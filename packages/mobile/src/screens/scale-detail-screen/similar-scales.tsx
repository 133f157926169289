import { findSimilarScales, MIN_REPORTED_ERROR_CENTS, type Scale } from '@kleisma/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScaleRow } from '../../components/scale-row';
import { SectionLabel } from '../../components/section-label';
import { formatCents } from '../../formatting/numbers';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';

export function SimilarScales({ scale }: { scale: Scale }): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useLibraryNavigation();
  const similarScales = useMemo(() => findSimilarScales(scale), [scale]);

  return (
    <View>
      <View className="px-4 pb-1">
        <SectionLabel label={t('detail.similar')} />
      </View>
      {similarScales.map(({ scale: similarScale, distanceCents }) => (
        <ScaleRow
          key={similarScale.id}
          scale={similarScale}
          detail={
            distanceCents < MIN_REPORTED_ERROR_CENTS
              ? t('detail.samePitches')
              : t('detail.distance', { cents: formatCents(distanceCents) })
          }
          onOpen={() => navigation.push('ScaleDetail', { scaleId: similarScale.id })}
        />
      ))}
    </View>
  );
}
