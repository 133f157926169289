import { useStore } from 'zustand';

import { UnreadableRecordsSheet } from '../components/unreadable-records-sheet';
import { useDialogs } from '../dialogs/use-dialogs';
import { useStores } from './app-context';

interface UnreadableRecordsReport {
  unreadableCount: number;
  showDetails: () => void;
}

/** Reports the stored records that could not be loaded at launch. */
export function useUnreadableRecords(): UnreadableRecordsReport {
  const { openDialog } = useDialogs();
  const records = useStore(useStores().storageStore, (state) => state.unreadableRecords);

  function showDetails(): void {
    void openDialog<true>((onSubmit) => (
      <UnreadableRecordsSheet records={records} onDone={() => onSubmit(true)} />
    ));
  }

  return { unreadableCount: records.length, showDetails };
}
