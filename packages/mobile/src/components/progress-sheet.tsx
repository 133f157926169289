import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/use-announcement';
import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { Sheet } from './sheet';

interface ProgressSheetProps {
  title: string;
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Called by the Cancel button, a backdrop tap or a downward drag. */
  onCancel: () => void;
}

export function ProgressSheet({
  title,
  label,
  fraction,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Sheet
      title={title}
      footer={<Button size="large" label={t('actions.cancel')} onPress={onCancel} />}
      onClose={onCancel}
    >
      <ProgressBar label={label} fraction={fraction} />
    </Sheet>
  );
}
