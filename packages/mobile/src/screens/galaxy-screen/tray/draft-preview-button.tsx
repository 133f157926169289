import {
  createUnsavedScale,
  DEGREE_COUNT_RANGE,
  type Draft,
  type PitchContext,
} from '@kleisma/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/icon-button';
import { useHelpProps } from '../../../hooks/use-help-props';
import { usePreviewDegreeIndex, useScalePreview } from '../../../hooks/use-scale-preview';
import { useStableCallback } from '../../../hooks/use-stable-callback';
import { useSetting } from '../../../hooks/use-studio';
import type { DotHighlight } from '../use-dot-highlight';

const PREVIEW_ID = 'galaxy-draft';

/** The draft previews at its exact cents, as its dots sound. */
function createDraftContext(draft: Draft, rootHz: number): PitchContext {
  return { scale: createUnsavedScale(draft, PREVIEW_ID), tuningId: 'ji', rootHz };
}

interface DraftPreviewButtonProps {
  draft: Draft;
  highlight: DotHighlight;
}

/** Plays the draft up and down and highlights each dot. A change to the draft stops it. */
export function DraftPreviewButton({ draft, highlight }: DraftPreviewButtonProps): ReactElement {
  const { t } = useTranslation('galaxy');
  const helpProps = useHelpProps(t('tray.previewHelp'));
  const context = createDraftContext(draft, useSetting('rootHz'));
  const { isPreviewing, togglePreview } = useScalePreview(context);
  const degreeIndex = usePreviewDegreeIndex(context);
  const soundingCents = degreeIndex === null ? undefined : draft.degrees.at(degreeIndex)?.cents;

  useEffect(() => {
    if (soundingCents !== undefined) highlight.flashHighlight(soundingCents);
  }, [highlight, soundingCents]);

  const stopPreview = useStableCallback(() => {
    if (isPreviewing) togglePreview();
  });
  useEffect(() => stopPreview(), [draft, stopPreview]);

  return (
    <IconButton
      icon={isPreviewing ? 'square' : 'volume-2'}
      variant={isPreviewing ? 'primary' : 'secondary'}
      label={t(isPreviewing ? 'tray.stopPreview' : 'tray.preview')}
      disabled={draft.degrees.length < DEGREE_COUNT_RANGE.min}
      onPress={togglePreview}
      {...helpProps}
    />
  );
}
