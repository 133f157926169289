import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../hooks/app-context';
import { useSetting, useUpdateSettings } from '../hooks/use-studio';
import { useToast } from '../hooks/use-toast';
import { useUnreadableRecords } from '../hooks/use-unreadable-records';
import { Banner } from './banner';

/** Reports unsaved changes until a write succeeds, and otherwise any unreadable records. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation('storage');
  const { storageStore } = useStores();
  const showToast = useToast();
  const hasWriteFailed = useStore(storageStore, (state) => state.hasWriteFailed);
  const { unreadableCount, showDetails } = useUnreadableRecords();
  const dismissedCount = useSetting('dismissedUnreadableCount');
  const updateSettings = useUpdateSettings();

  // Records that are readable again must not hide the report of a later fault.
  useEffect(() => {
    if (unreadableCount >= dismissedCount) return;
    updateSettings({ dismissedUnreadableCount: unreadableCount });
  }, [dismissedCount, unreadableCount, updateSettings]);

  async function retryWrite(): Promise<void> {
    const isSaved = await storageStore.getState().saveChanges();
    if (!isSaved) showToast(t('write.failed'), 'error');
  }

  if (hasWriteFailed) {
    return (
      <Banner
        icon="alert-circle"
        iconColor="danger"
        message={t('write.unsaved')}
        action={{ label: t('retry'), onPress: retryWrite }}
      />
    );
  }
  if (unreadableCount <= dismissedCount) return null;
  return (
    <Banner
      icon="alert-triangle"
      message={t('unreadable.summary', { count: unreadableCount })}
      action={{ label: t('unreadable.details'), onPress: showDetails }}
      onDismiss={() => updateSettings({ dismissedUnreadableCount: unreadableCount })}
    />
  );
}
