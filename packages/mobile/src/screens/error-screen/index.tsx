import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { useAnnouncement } from '../../hooks/use-announcement';

interface ErrorScreenProps {
  cause: 'loadFailed' | 'renderFailed';
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole interface, so it uses neither the stores nor navigation. */
export function ErrorScreen({ cause, error, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation('storage');
  const insets = useSafeAreaInsets();
  const title = t(`${cause}.title`);
  useAnnouncement(title);
  return (
    <View
      role="main"
      className="flex-1 bg-screenBackground"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow items-center justify-center p-6">
        <View className="w-full max-w-[380px] items-center gap-4">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-controlBackground">
            <Icon name="alert-triangle" size={26} color="warning" />
          </View>
          <AppText role="heading" size="title" weight="display" className="text-center">
            {title}
          </AppText>
          <AppText color="detailText" className="text-center">
            {t(`${cause}.message`)}
          </AppText>
          <Button
            variant="primary"
            size="large"
            icon="refresh-cw"
            label={t('retry')}
            onPress={onRetry}
            className="my-2"
          />
          <AppText
            selectable
            size="caption"
            color="captionText"
            numberOfLines={4}
            className="text-center"
          >
            {String(error)}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}
