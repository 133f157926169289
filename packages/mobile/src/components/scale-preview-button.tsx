import type { Scale } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePitchContext } from '../hooks/use-pitch-context';
import { useScalePreview } from '../hooks/use-scale-preview';
import { IconButton } from './icon-button';

export const ScalePreviewButton = memo(function ScalePreviewButton({
  scale,
}: {
  scale: Scale;
}): ReactElement {
  const { t } = useTranslation('library');
  const { isPreviewing, togglePreview } = useScalePreview(usePitchContext(scale));
  return (
    <IconButton
      icon={isPreviewing ? 'square' : 'volume-2'}
      variant={isPreviewing ? 'primary' : 'plain'}
      label={t(isPreviewing ? 'row.stopPreview' : 'row.preview', { name: scale.name })}
      onPress={togglePreview}
    />
  );
});
