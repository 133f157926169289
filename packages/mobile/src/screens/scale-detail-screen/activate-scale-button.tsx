import type { ReactElement } from 'react';

import { ActivateButton } from '../../components/activate-button';
import { useStudio, useUpdateSettings } from '../../hooks/use-studio';

export function ActivateScaleButton({ scaleId }: { scaleId: string }): ReactElement {
  const isActive = useStudio((data) => data.settings.activeScaleId === scaleId);
  const updateSettings = useUpdateSettings();
  return (
    <ActivateButton
      isActive={isActive}
      size="large"
      className="flex-1"
      onPress={() => updateSettings({ activeScaleId: scaleId })}
    />
  );
}
