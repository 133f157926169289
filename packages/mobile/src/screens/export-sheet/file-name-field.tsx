import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { TextField } from '../../components/text-field';

interface FileNameFieldProps {
  typedName: string;
  extension: string;
  /** Shown below the field when it is not simply `typedName` with the extension. */
  safeFileName: string;
  onChange: (typedName: string) => void;
}

export function FileNameField({
  typedName,
  extension,
  safeFileName,
  onChange,
}: FileNameFieldProps): ReactElement {
  const { t } = useTranslation('export');
  const suffix = `.${extension}`;
  return (
    <View className="gap-2">
      <TextField
        label={t('fileName')}
        value={typedName}
        suffix={suffix}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChange}
      />
      {safeFileName !== typedName.trim() + suffix && (
        <AppText size="detail" color="detailText">
          {t('savedAs', { fileName: safeFileName })}
        </AppText>
      )}
    </View>
  );
}
