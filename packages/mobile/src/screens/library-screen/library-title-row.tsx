import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { useDialogs } from '../../dialogs/use-dialogs';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';
import { TAB_ICONS } from '../../theme/tab-icons';
import { useImportTuningFiles } from '../tuning-files/use-import-tuning-files';

export const LibraryTitleRow = memo(function LibraryTitleRow(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const libraryNavigation = useLibraryNavigation();
  const { requestChoice } = useDialogs();
  const importTuningFiles = useImportTuningFiles();

  async function showAddMenu(): Promise<void> {
    const source = await requestChoice({
      title: t('add.title'),
      choices: [
        {
          value: 'galaxy',
          icon: TAB_ICONS.Galaxy,
          label: t('add.galaxy'),
          description: t('add.galaxyDescription'),
        },
        {
          value: 'explore',
          icon: 'compass',
          label: t('explore.title'),
          description: t('add.exploreDescription'),
        },
        {
          value: 'type',
          icon: 'type',
          label: t('add.type'),
          description: t('add.typeDescription'),
        },
        {
          value: 'import',
          icon: 'download',
          label: t('add.import'),
          description: t('add.importDescription'),
        },
      ],
    });
    if (source === 'galaxy') navigation.navigate('Tabs', { screen: 'Galaxy' });
    if (source === 'explore') libraryNavigation.navigate('ExploreTunings');
    if (source === 'type') libraryNavigation.navigate('TypePitches');
    if (source === 'import') await importTuningFiles();
  }

  return (
    <View className="flex-row items-center gap-2">
      <AppText role="heading" size="title" weight="display" className="flex-1">
        {t('title')}
      </AppText>
      <IconButton icon="plus" label={t('add.title')} onPress={showAddMenu} />
      <IconButton
        icon="settings"
        label={t('settings')}
        onPress={() => libraryNavigation.navigate('Settings')}
      />
    </View>
  );
});
