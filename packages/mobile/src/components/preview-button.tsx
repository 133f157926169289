import type { PitchContext } from '@kleisma/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScalePreview } from '../hooks/use-scale-preview';
import { Button } from './button';

interface PreviewButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  context: PitchContext;
}

/** A labelled button that plays `context.scale` up and down, or stops it. */
export function PreviewButton({ context, ...buttonProps }: PreviewButtonProps): ReactElement {
  const { t } = useTranslation(['common', 'library']);
  const { isPreviewing, togglePreview } = useScalePreview(context);
  return (
    <Button
      icon={isPreviewing ? 'square' : 'volume-2'}
      label={t(isPreviewing ? 'actions.stop' : 'actions.preview')}
      aria-label={t(isPreviewing ? 'library:detail.stopPreview' : 'actions.preview')}
      onPress={togglePreview}
      {...buttonProps}
    />
  );
}
