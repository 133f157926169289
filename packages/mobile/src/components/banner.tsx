import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import type { ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

interface BannerProps {
  message: string;
  icon: IconName;
  iconColor?: ColorName;
  maxLineCount?: number;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A full-width notice that stays until its cause ends or the user dismisses it. */
export function Banner({
  message,
  icon,
  iconColor = 'warning',
  maxLineCount,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="min-h-[46px] flex-row items-center gap-2.5 border-b border-divider bg-panelBackground py-1 pl-4 pr-2"
    >
      <Icon name={icon} size={16} color={iconColor} />
      <AppText size="detail" numberOfLines={maxLineCount} className="flex-1 py-1">
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} />}
      {onDismiss && (
        <IconButton icon="x" variant="plain" label={t('actions.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}
