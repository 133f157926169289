import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { usePattern } from '../../hooks/use-pattern';

/** Explains the grid until it has a note. Touches pass through it. */
export function EmptyGridHint({ left }: { left: number }): ReactElement | null {
  const { t } = useTranslation('launchpad');
  const hasNotes = usePattern((pattern) => pattern.launchGrid.some((row) => row.includes(true)));
  if (hasNotes) return null;
  return (
    <View
      className="absolute bottom-0 right-0 top-0 items-center justify-center px-1"
      style={{ left, pointerEvents: 'none' }}
    >
      <View className="rounded-card border border-track bg-barBackground px-3 py-2.5">
        <AppText weight="medium" className="text-center">
          {t('emptyHint.cells')}
        </AppText>
        <AppText size="detail" color="detailText" className="text-center">
          {t('emptyHint.headers')}
        </AppText>
      </View>
    </View>
  );
}
