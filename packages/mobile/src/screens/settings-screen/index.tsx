import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenSection, ScrollingScreen } from '../../components/scrolling-screen';
import { useUnreadableRecords } from '../../hooks/use-unreadable-records';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';
import { AboutCard } from './about-card';
import { BackupCard } from './backup-card';
import { LinkCard } from './link-card';
import { HapticsCard, VolumeCard } from './playing-cards';
import { PrivacyCard } from './privacy-card';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'storage']);
  const navigation = useLibraryNavigation();
  const { unreadableCount, showDetails } = useUnreadableRecords();

  return (
    <ScrollingScreen title={t('title')}>
      <ScreenSection title={t('sections.help')}>
        <LinkCard
          icon="compass"
          title={t('guide.title')}
          description={t('guide.description')}
          onPress={() => navigation.navigate('Guide')}
        />
      </ScreenSection>
      <ScreenSection title={t('sections.playing')}>
        <VolumeCard />
        <HapticsCard />
      </ScreenSection>
      <ScreenSection title={t('sections.data')}>
        {unreadableCount > 0 && (
          <LinkCard
            icon="alert-triangle"
            iconColor="warning"
            title={t('storage:unreadable.summary', { count: unreadableCount })}
            description={t('unreadable.description')}
            onPress={showDetails}
          />
        )}
        <BackupCard />
        <PrivacyCard />
      </ScreenSection>
      <ScreenSection title={t('sections.about')}>
        <LinkCard
          icon="heart"
          title={t('credits.title')}
          description={t('credits.description')}
          onPress={() => navigation.navigate('Credits')}
        />
        <AboutCard />
      </ScreenSection>
    </ScrollingScreen>
  );
}
