import { STEP_COUNT_RANGE } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { Switch } from '../../components/switch';
import { useAnnouncement } from '../../hooks/use-announcement';

interface StepEditorHeaderProps {
  title: string;
  stepIndex: number;
  isOn: boolean;
  onSelectStep: (stepIndex: number) => void;
  onToggle: (isOn: boolean) => void;
}

export function StepEditorHeader({
  title,
  stepIndex,
  isOn,
  onSelectStep,
  onToggle,
}: StepEditorHeaderProps): ReactElement {
  const { t } = useTranslation('sequencer');
  useAnnouncement(title);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        label={t('editor.previous')}
        disabled={stepIndex === 0}
        onPress={() => onSelectStep(stepIndex - 1)}
      />
      <AppText
        role="heading"
        size="heading"
        weight="semibold"
        isTabular
        className="min-w-[68px] text-center"
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('editor.next')}
        disabled={stepIndex === STEP_COUNT_RANGE.max - 1}
        onPress={() => onSelectStep(stepIndex + 1)}
      />
      <AppText aria-hidden weight="medium" className="flex-1 text-right">
        {t(isOn ? 'editor.on' : 'editor.off')}
      </AppText>
      <Switch label={t('editor.switch')} isOn={isOn} onChange={onToggle} />
    </View>
  );
}
