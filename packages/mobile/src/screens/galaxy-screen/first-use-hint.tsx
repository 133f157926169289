import type { Viewport } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { GALAXY_GESTURES } from './galaxy-gestures';

/** In a shorter field, the top left corner is too near the 7/4 dot. */
const MIN_LEFT_ALIGNED_HEIGHT = 300;

interface FirstUseHintProps {
  viewport: Viewport;
  onDismiss: () => void;
}

export function FirstUseHint({ viewport, onDismiss }: FirstUseHintProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const positionClasses =
    viewport.height < MIN_LEFT_ALIGNED_HEIGHT ? 'mx-1 mt-1 self-end' : 'mx-4 mt-3 self-start';
  return (
    <Card className={`flex-row items-start pl-3 ${positionClasses}`}>
      <View className="shrink gap-0.5 py-2">
        {GALAXY_GESTURES.map(({ gestureName, icon }) => (
          <View key={gestureName} className="flex-row items-center gap-2">
            <Icon name={icon} size={13} color="detailText" />
            <AppText size="detail" className="shrink">
              {t(`gestures.${gestureName}.hint`)}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton icon="x" variant="plain" label={t('dismissHint')} onPress={onDismiss} />
    </Card>
  );
}
