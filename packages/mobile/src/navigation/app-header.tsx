import { getMaxSnapErrorCents, MIN_REPORTED_ERROR_CENTS } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/app-text';
import { Icon } from '../components/icon';
import { PitchCircle } from '../components/pitch-circle';
import { Touchable } from '../components/touchable';
import { formatCents } from '../formatting/numbers';
import { formatTuningName } from '../formatting/tuning-name';
import { useIsNarrowScreen } from '../hooks/use-is-narrow-screen';
import { useActivePitchContext } from '../hooks/use-pitch-context';
import { useSetting } from '../hooks/use-studio';
import { PlayButton } from './play-button';

export const AppHeader = memo(function AppHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  const { scale, tuningId } = useActivePitchContext();
  const tuningMode = useSetting('tuningMode');

  const errorCents = getMaxSnapErrorCents(scale, tuningId);
  const isErrorReported = errorCents >= MIN_REPORTED_ERROR_CENTS;
  const errorSummaryKey = isNarrowScreen
    ? 'header.shortSummaryWithError'
    : 'header.summaryWithError';
  const summary = t(isErrorReported ? errorSummaryKey : 'header.summary', {
    tuningName: formatTuningName(tuningId, scale),
    mode: t(`header.${tuningMode}`),
    cents: formatCents(errorCents),
  });

  function openTuningSheet(): void {
    // A sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    navigation.navigate('Tuning', { scaleId: scale.id });
  }

  return (
    <View
      role="banner"
      className="flex-row items-center gap-3 border-b border-divider bg-barBackground px-4 pb-2"
      style={{ paddingTop: insets.top + 4 }}
    >
      <Touchable
        aria-label={t('header.changeTuning', { scaleName: scale.name, summary })}
        onPress={openTuningSheet}
        className="min-h-[44px] flex-1 flex-row items-center gap-3.5"
      >
        <PitchCircle pitches={scale} size={40} />
        <View className="flex-1">
          <AppText weight="semibold" color="accent" numberOfLines={1}>
            {scale.name}
          </AppText>
          <View className="flex-row items-center gap-1">
            <AppText size="detail" color="detailText" className="shrink">
              {summary}
            </AppText>
            <Icon name="chevron-down" size={14} color="detailText" />
          </View>
        </View>
      </Touchable>
      <PlayButton />
    </View>
  );
});
