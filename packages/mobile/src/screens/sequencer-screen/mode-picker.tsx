import { createRandomSeed, PLAYBACK_MODES, setPlaybackMode } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/segmented-control';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';

export function ModePicker(): ReactElement {
  const { t } = useTranslation('sequencer');
  const editPattern = useEditPattern();
  const selectedMode = usePattern((pattern) => pattern.mode);
  return (
    <SegmentedControl
      label={t('mode.label')}
      helpText={t('mode.help')}
      options={PLAYBACK_MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
      value={selectedMode}
      onChange={(mode) =>
        editPattern((pattern) => setPlaybackMode(pattern, mode, createRandomSeed()))
      }
      className="flex-wrap"
    />
  );
}
