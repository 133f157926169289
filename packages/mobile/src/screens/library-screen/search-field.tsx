import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '../../components/app-text-input';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('library');
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-controlBackground pl-3.5 pr-1">
      <Icon name="search" size={16} color="captionText" />
      <AppTextInput
        role="searchbox"
        aria-label={t('search')}
        placeholder={t('search')}
        value={query}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        className="h-11 py-0"
      />
      {query !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
