import {
  getExportLength,
  writeMidiFile,
  writeWavFile,
  type MidiExportOptions,
  type Sequence,
} from '@kleisma/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../../hooks/app-context';
import { useShareFile } from '../../hooks/use-share-file';
import { useToast } from '../../hooks/use-toast';
import type { ExportFormat } from '../../stores/export-form-store';

const MIME_TYPES: Record<ExportFormat, string> = { mid: 'audio/midi', wav: 'audio/wav' };

interface ExportRequest extends MidiExportOptions {
  sequence: Sequence;
  format: ExportFormat;
  fileName: string;
}

interface SequenceExport {
  /** The completed fraction of the WAV render, or `null` when none is running. */
  renderFraction: number | null;
  /** Writes and shares the file. A call made while an export is running is ignored. */
  startExport: (request: ExportRequest) => Promise<void>;
  cancelExport: () => void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useSequenceExport(): SequenceExport {
  const { t } = useTranslation('export');
  const { audioEngine, acquireWakeLock } = useServices();
  const { studioStore } = useStores();
  const shareFile = useShareFile();
  const showToast = useToast();
  const [renderFraction, setRenderFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to `null` if the render was cancelled or failed. */
  async function renderWavFile(
    { sequence, repeatCount }: ExportRequest,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    const { sound, fx } = studioStore.getState().settings;
    const { stepCount } = getExportLength(sequence, repeatCount);
    // A locked screen suspends the WebView that renders.
    const releaseWakeLock = acquireWakeLock();
    setRenderFraction(0);
    try {
      const audio = await audioEngine.renderSequence(
        { sequence, stepCount, sound, fx },
        { signal, onProgress: setRenderFraction },
      );
      return signal.aborted ? null : writeWavFile(audio);
    } catch {
      if (!signal.aborted) showToast(t('renderFailed'), 'error');
      return null;
    } finally {
      releaseWakeLock();
      setRenderFraction(null);
    }
  }

  async function startExport(request: ExportRequest): Promise<void> {
    if (controllerRef.current) return;
    const { sequence, format, fileName } = request;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const bytes =
        format === 'mid'
          ? writeMidiFile(sequence, request)
          : await renderWavFile(request, controller.signal);
      if (bytes) await shareFile({ fileName, mimeType: MIME_TYPES[format], bytes });
    } finally {
      controllerRef.current = null;
    }
  }

  return { renderFraction, startExport, cancelExport: () => controllerRef.current?.abort() };
}
