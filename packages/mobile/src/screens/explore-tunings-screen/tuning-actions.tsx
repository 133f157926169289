import { findSavedTuning, type PitchContext, type Scale } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivateButton } from '../../components/activate-button';
import { Button } from '../../components/button';
import { PreviewButton } from '../../components/preview-button';
import { useStores } from '../../hooks/app-context';
import { useAddScale } from '../../hooks/use-add-scale';
import { useSetting, useStudio, useUpdateSettings } from '../../hooks/use-studio';
import { useToast } from '../../hooks/use-toast';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';

/** Without padding, the three labels fit a 320 pt screen at the largest text size. */
const BUTTON_STYLE = { flex: 1, paddingLeft: 0, paddingRight: 0 };
const PREVIEW_BUTTON_STYLE = { ...BUTTON_STYLE, flex: 1.15 };

interface TuningActionsProps {
  context: PitchContext;
  scaleName: string;
  isCompact: boolean;
}

export function TuningActions({ context, scaleName, isCompact }: TuningActionsProps): ReactElement {
  const { t } = useTranslation(['explore', 'common']);
  const navigation = useLibraryNavigation();
  const { studioStore } = useStores();
  const addScale = useAddScale();
  const showToast = useToast();
  const updateSettings = useUpdateSettings();
  const savedScale = useStudio((data) => findSavedTuning(data.userScales.values(), context.scale));
  const isActive = useSetting('activeScaleId') === savedScale?.id;

  /** Reads the store itself, so that two presses before the next render add one scale. */
  function findOrAddScale(): Scale | null {
    const storedScale = findSavedTuning(studioStore.getState().userScales.values(), context.scale);
    if (storedScale) return storedScale;
    const addedScale = addScale({ ...context.scale, name: scaleName });
    if (addedScale) showToast(t('savedToast', { name: addedScale.name }), 'success');
    return addedScale;
  }

  function saveOrOpenScale(): void {
    if (savedScale) navigation.navigate('ScaleDetail', { scaleId: savedScale.id });
    else findOrAddScale();
  }

  function activateScale(): void {
    const scale = findOrAddScale();
    if (scale) updateSettings({ activeScaleId: scale.id });
  }

  const buttonProps = { size: isCompact ? 'regular' : 'large', style: BUTTON_STYLE } as const;
  return (
    <View className="flex-row gap-2">
      <PreviewButton context={context} {...buttonProps} style={PREVIEW_BUTTON_STYLE} />
      <Button
        icon={savedScale ? 'check' : 'bookmark'}
        label={t(savedScale ? 'saved' : 'common:actions.save')}
        accessibilityHint={savedScale ? t('savedHint') : undefined}
        onPress={saveOrOpenScale}
        {...buttonProps}
      />
      <ActivateButton isActive={isActive} onPress={activateScale} {...buttonProps} />
    </View>
  );
}
