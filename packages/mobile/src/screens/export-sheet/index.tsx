import { compileSequence, getActivePattern, isSequenceSilent } from '@kleisma/core';
import { useMemo, type ReactElement } from 'react';

import { useActivePitchContext } from '../../hooks/use-pitch-context';
import { useSetting, useStudio } from '../../hooks/use-studio';
import { EmptyExportSheet } from './empty-export-sheet';
import { ExportForm } from './export-form';

export function ExportSheet(): ReactElement {
  const pattern = useStudio(getActivePattern);
  const context = useActivePitchContext();
  const tempoBpm = useSetting('tempo');
  const sequence = useMemo(
    () => compileSequence(pattern, context, tempoBpm),
    [pattern, context, tempoBpm],
  );
  if (isSequenceSilent(sequence)) return <EmptyExportSheet />;
  return <ExportForm pattern={pattern} sequence={sequence} />;
}
