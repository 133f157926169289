import { transposeFrequencyHz, type Degree } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { formatRatio } from '../../formatting/numbers';
import { useAudition } from '../../hooks/use-audition';
import { useSetting } from '../../hooks/use-studio';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';
import { TAB_ICONS, type TabName } from '../../theme/tab-icons';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from './drawings/shapes';
import type { GuideTopic } from './guide-topics';

function ExampleButton({ degree }: { degree: Degree }): ReactElement {
  const { t } = useTranslation('guide');
  const rootHz = useSetting('rootHz');
  const auditionNote = useAudition();
  const interval = formatRatio(degree) ?? t('cents', { cents: degree.cents });

  function playInterval(): void {
    auditionNote(rootHz);
    auditionNote(transposeFrequencyHz(rootHz, degree.cents));
  }

  return (
    <Button
      icon="volume-2"
      label={interval}
      aria-label={t('hearInterval', { interval })}
      onPress={playInterval}
    />
  );
}

function OpenTabButton({ tabName }: { tabName: TabName }): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const navigation = useNavigation();
  const libraryNavigation = useLibraryNavigation();

  function openTab(): void {
    // The guide is itself in the Library's stack.
    if (tabName === 'Library') libraryNavigation.popToTop();
    else navigation.navigate('Tabs', { screen: tabName });
  }

  const label = t('openTab', { tabName: t(`common:tabs.${tabName}`) });
  return (
    <Button icon={TAB_ICONS[tabName]} label={label} onPress={openTab} className="self-start" />
  );
}

export function TopicCard({ topic }: { topic: GuideTopic }): ReactElement {
  const { t } = useTranslation('guide');
  const { id, Drawing, examples, tabName } = topic;
  const { title, picture, paragraphs } = t(`topics.${id}`, { returnObjects: true });
  return (
    <Card className="overflow-hidden">
      <View
        accessible
        role="img"
        aria-label={picture}
        className="items-center border-b border-divider bg-barBackground p-2"
      >
        <View className="w-full max-w-[420px]">
          <View style={{ aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT }}>
            <Svg
              aria-hidden
              width="100%"
              height="100%"
              viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
            >
              <Drawing />
            </Svg>
          </View>
        </View>
      </View>
      <View className="gap-3 p-4">
        <AppText role="heading" size="heading" weight="display">
          {title}
        </AppText>
        {paragraphs.map((paragraph, index) => (
          <AppText key={paragraph} color={index === 0 ? 'bodyText' : 'detailText'}>
            {paragraph}
          </AppText>
        ))}
        {examples && (
          <View className="flex-row flex-wrap gap-2">
            {examples.map((degree) => (
              <ExampleButton key={degree.cents} degree={degree} />
            ))}
          </View>
        )}
        {tabName !== undefined && <OpenTabButton tabName={tabName} />}
      </View>
    </Card>
  );
}
