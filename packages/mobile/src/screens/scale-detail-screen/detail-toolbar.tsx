import type { PitchContext } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { BackButton } from '../../components/back-button';
import { IconButton } from '../../components/icon-button';
import { useScaleMenu } from './use-scale-menu';

interface DetailToolbarProps {
  context: PitchContext;
  /** While false, the toolbar is transparent and the pitch circle shows between its buttons. */
  isOpaque: boolean;
}

export function DetailToolbar({ context, isOpaque }: DetailToolbarProps): ReactElement {
  const { t } = useTranslation('library');
  const showScaleMenu = useScaleMenu(context);

  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 ${isOpaque ? 'bg-screenBackground' : 'bg-transparent'}`}
    >
      <View className="w-full max-w-[640px] flex-row items-center justify-between gap-3 self-center px-4 py-2.5">
        <BackButton />
        {isOpaque && (
          <AppText aria-hidden weight="semibold" numberOfLines={1} className="shrink">
            {context.scale.name}
          </AppText>
        )}
        <IconButton icon="more-horizontal" label={t('menu.open')} onPress={showScaleMenu} />
      </View>
    </View>
  );
}
