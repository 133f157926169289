import {
  addImportedScales,
  readTuningFile,
  type ImportOutcome,
  type TuningFileReadResult,
} from '@kleisma/core';
import { useEffect, useState } from 'react';

import { useServices, useStores } from '../../hooks/app-context';
import { i18n } from '../../locales/i18n';
import type { PickedFile } from '../../services/app-services';

/** Files read concurrently. Progress is rendered and Cancel is handled between batches. */
const BATCH_SIZE = 25;

interface ImportTask {
  readCount: number;
  /** `null` until the import has finished. */
  outcomes: ImportOutcome[] | null;
}

/** Imports `files` on mount, in one store update at the end. Unmounting earlier adds nothing. */
export function useImportTask(files: readonly PickedFile[]): ImportTask {
  const { createId } = useServices();
  const { studioStore } = useStores();
  const [readCount, setReadCount] = useState(0);
  const [outcomes, setOutcomes] = useState<ImportOutcome[] | null>(null);

  useEffect(() => {
    let isCancelled = false;

    async function importFiles(): Promise<void> {
      const fallbackName = i18n.t('tuningFiles:import.fallbackScaleName');
      const results: TuningFileReadResult[] = [];
      while (results.length < files.length) {
        const batch = files.slice(results.length, results.length + BATCH_SIZE);
        const reads = batch.map((file) => readTuningFile(file, fallbackName));
        results.push(...(await Promise.all(reads)));
        if (isCancelled) return;
        setReadCount(results.length);
      }

      const createdAt = new Date().toISOString();
      const imported = addImportedScales(studioStore.getState(), results, createId, createdAt);
      studioStore.setState(imported.data);
      setOutcomes(imported.outcomes);
    }

    void importFiles();
    return () => {
      isCancelled = true;
    };
  }, [createId, files, studioStore]);

  return { readCount, outcomes };
}
