import {
  createSafeFileName,
  findMidiExportError,
  findWavExportError,
  getExportLength,
  type Pattern,
  type Sequence,
} from '@kleisma/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { ProgressSheet } from '../../components/progress-sheet';
import { Sheet } from '../../components/sheet';
import { useStores } from '../../hooks/app-context';
import { ExportHeader } from './export-header';
import { formatExportError, formatExportLength } from './export-text';
import { FileNameField } from './file-name-field';
import { MidiLayoutPicker } from './midi-layout-picker';
import { RepeatsRow } from './repeats-row';
import { useSequenceExport } from './use-sequence-export';
import { WavDescription } from './wav-description';

interface ExportFormProps {
  pattern: Pattern;
  sequence: Sequence;
}

export function ExportForm({ pattern, sequence }: ExportFormProps): ReactElement {
  const { t } = useTranslation('export');
  const { exportFormStore } = useStores();
  const { format, midiLayout, repeatCount, typedFileNames } = useStore(exportFormStore);
  const updateForm = exportFormStore.setState;
  const { renderFraction, startExport, cancelExport } = useSequenceExport();

  const typedName = typedFileNames.get(pattern.id) ?? pattern.name;
  const fileName = createSafeFileName(typedName, format, t('fallbackFileName'));
  const length = useMemo(() => getExportLength(sequence, repeatCount), [sequence, repeatCount]);
  const error = useMemo(
    () =>
      format === 'mid'
        ? findMidiExportError(sequence, { repeatCount, midiLayout })
        : findWavExportError(length),
    [format, length, midiLayout, repeatCount, sequence],
  );

  function changeTypedName(text: string): void {
    updateForm({ typedFileNames: new Map(typedFileNames).set(pattern.id, text) });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void startExport({ sequence, format, fileName, repeatCount, midiLayout });
  }

  if (renderFraction !== null) {
    return (
      <ProgressSheet
        title={t('rendering')}
        label={fileName}
        fraction={renderFraction}
        onCancel={cancelExport}
      />
    );
  }

  const header = (
    <ExportHeader format={format} onChange={(value) => updateForm({ format: value })} />
  );
  const footer = (
    <>
      {error && <ErrorText message={formatExportError(error, length)} />}
      <Button
        size="large"
        variant="primary"
        icon="share"
        label={t('submit')}
        disabled={error !== null}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet title={t('title')} header={header} footer={footer}>
      <FileNameField
        typedName={typedName}
        extension={format}
        safeFileName={fileName}
        onChange={changeTypedName}
      />
      <RepeatsRow
        repeatCount={repeatCount}
        lengthText={formatExportLength(length)}
        onChange={(value) => updateForm({ repeatCount: value })}
      />
      {format === 'mid' ? (
        <MidiLayoutPicker
          midiLayout={midiLayout}
          onChange={(value) => updateForm({ midiLayout: value })}
        />
      ) : (
        <WavDescription />
      )}
    </Sheet>
  );
}
