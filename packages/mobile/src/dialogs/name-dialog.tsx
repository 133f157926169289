import { findNameError, normalizeName, type NameErrorCode } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/button';
import { Sheet } from '../components/sheet';
import { TextField } from '../components/text-field';

export interface NameRequest {
  title: string;
  initialName: string;
  /** From `collectNameKeys`. */
  usedNameKeys: ReadonlySet<string>;
}

interface NameDialogProps extends NameRequest {
  onSubmit: (name: string) => void;
}

export function NameDialog({
  title,
  initialName,
  usedNameKeys,
  onSubmit,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState<NameErrorCode | null>(null);

  function changeName(text: string): void {
    setName(text);
    setErrorCode(null);
  }

  function submitName(): void {
    const nameErrorCode = findNameError(name, usedNameKeys);
    setErrorCode(nameErrorCode);
    if (nameErrorCode === null) onSubmit(normalizeName(name));
  }

  return (
    <Sheet
      title={title}
      footer={
        <Button size="large" variant="primary" label={t('actions.save')} onPress={submitName} />
      }
    >
      <TextField
        label={t('nameLabel')}
        value={name}
        errorMessage={errorCode && t(`errors.${errorCode}`)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
