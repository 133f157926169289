import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollingScreen } from '../../components/scrolling-screen';
import { SegmentedControl } from '../../components/segmented-control';
import { CHAPTER_IDS, TOPICS_BY_CHAPTER, type ChapterId } from './guide-topics';
import { TopicCard } from './topic-card';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const [chapterId, setChapterId] = useState<ChapterId>('basics');
  const chapterPicker = (
    <SegmentedControl
      label={t('chapterPicker')}
      options={CHAPTER_IDS.map((value) => ({ value, label: t(`chapters.${value}`) }))}
      value={chapterId}
      onChange={setChapterId}
    />
  );
  return (
    <ScrollingScreen title={t('title')} toolbar={chapterPicker} contentKey={chapterId}>
      <View className="gap-4">
        {TOPICS_BY_CHAPTER[chapterId].map((topic) => (
          <TopicCard key={topic.id} topic={topic} />
        ))}
      </View>
    </ScrollingScreen>
  );
}
