import { findNameError, normalizeName, type NameErrorCode } from '@kleisma/core';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/button';
import { Sheet } from '../components/sheet';
import { TextField } from '../components/text-field';
import { ConfirmDialog } from './confirm-dialog';
import { createDiscardRequest } from './discard-request';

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
  const navigation = useNavigation();
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState<NameErrorCode | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSubmittedRef = useRef(false);

  // Dismissing the discard question returns to the field.
  usePreventRemove(name !== initialName, ({ data }) => {
    if (isSubmittedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(blockedAction ? null : data.action);
  });

  function changeName(text: string): void {
    setName(text);
    setErrorCode(null);
  }

  function submitName(): void {
    const nameErrorCode = findNameError(name, usedNameKeys);
    setErrorCode(nameErrorCode);
    if (nameErrorCode !== null) return;
    isSubmittedRef.current = true;
    onSubmit(normalizeName(name));
  }

  // Only one dialog can be open, so the question replaces the field.
  if (blockedAction) {
    return (
      <ConfirmDialog
        {...createDiscardRequest(t('discardNameMessage'))}
        onSubmit={(isConfirmed) =>
          isConfirmed ? navigation.dispatch(blockedAction) : setBlockedAction(null)
        }
      />
    );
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
