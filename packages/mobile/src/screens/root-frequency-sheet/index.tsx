import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { NotePicker } from './note-picker';
import { useRootEntry } from './use-root-entry';

const MAX_TEXT_LENGTH = 20;

export function RootFrequencySheet(): ReactElement {
  const { t } = useTranslation('keyboard');
  const entry = useRootEntry();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Sheet
      title={t('root.label')}
      footer={
        <Button size="large" variant="primary" label={t('root.done')} onPress={entry.submitText} />
      }
    >
      {/* On a small phone, the field and its error need all the space above the keyboard. */}
      {!isKeyboardVisible && (
        <AppText size="detail" color="detailText">
          {t('root.help')}
        </AppText>
      )}
      <TextField
        label={t('root.frequency')}
        suffix={t('root.unit')}
        value={entry.text}
        errorMessage={entry.errorMessage}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={entry.changeText}
        onSubmitEditing={entry.submitText}
      />
      <NotePicker frequencyHz={entry.frequencyHz} onChange={entry.pickFrequency} />
    </Sheet>
  );
}
