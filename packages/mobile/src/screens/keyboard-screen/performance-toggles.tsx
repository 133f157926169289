import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { FxButton } from '../../components/fx-drawer/fx-button';
import type { IconName } from '../../components/icon';
import { useStores } from '../../hooks/app-context';
import { useHelpProps } from '../../hooks/use-help-props';
import { usePlayback } from '../../hooks/use-playback';

interface TogglePillProps {
  name: 'hold' | 'drone';
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function TogglePill({ name, icon, isOn, onChange }: TogglePillProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const helpProps = useHelpProps(t(`${name}.help`));
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      label={t(`${name}.label`)}
      icon={icon}
      variant={isOn ? 'primary' : 'secondary'}
      onPress={() => onChange(!isOn)}
      className="grow"
      {...helpProps}
    />
  );
}

interface PerformanceTogglesProps {
  isHoldOn: boolean;
  isFxOpen: boolean;
  onHoldChange: (isHoldOn: boolean) => void;
  onFxOpenChange: (isFxOpen: boolean) => void;
}

export function PerformanceToggles({
  isHoldOn,
  isFxOpen,
  onHoldChange,
  onFxOpenChange,
}: PerformanceTogglesProps): ReactElement {
  const { playbackStore } = useStores();
  const isDroneOn = usePlayback((state) => state.isDroneOn);
  return (
    <View className="flex-row gap-2">
      <TogglePill name="hold" icon="lock" isOn={isHoldOn} onChange={onHoldChange} />
      <TogglePill
        name="drone"
        icon="radio"
        isOn={isDroneOn}
        onChange={(isOn) => playbackStore.setState({ isDroneOn: isOn })}
      />
      <FxButton isOpen={isFxOpen} onPress={() => onFxOpenChange(!isFxOpen)} className="grow" />
    </View>
  );
}
