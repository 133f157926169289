import { REPEAT_COUNT_RANGE, type MidiExportOptions } from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

/** Each format is also its file extension. */
export const EXPORT_FORMATS = ['mid', 'wav'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** The Export sheet's inputs. They outlive the sheet, so closing it loses no typed text. */
export interface ExportFormState extends MidiExportOptions {
  format: ExportFormat;
  /** Keyed by pattern id. A pattern without an entry is exported under its own name. */
  typedFileNames: ReadonlyMap<string, string>;
}

export function createExportFormStore(): StoreApi<ExportFormState> {
  return createStore<ExportFormState>(() => ({
    format: 'mid',
    midiLayout: 'standard',
    repeatCount: REPEAT_COUNT_RANGE.min,
    typedFileNames: new Map(),
  }));
}
