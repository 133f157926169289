import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/app-text';
import { Button } from '../components/button';
import { Sheet } from '../components/sheet';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmRequest {
  onSubmit: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onSubmit,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        size="large"
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onSubmit(true)}
      />
      <Button size="large" label={t('actions.cancel')} onPress={() => onSubmit(false)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <AppText color="detailText">{message}</AppText>
    </Sheet>
  );
}
