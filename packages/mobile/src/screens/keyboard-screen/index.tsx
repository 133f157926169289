import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FxDrawer } from '../../components/fx-drawer';
import { GlideControls } from './glide-controls';
import { KeyboardKeys } from './keyboard-keys';
import { PerformanceToggles } from './performance-toggles';
import { RangeControls } from './range-controls';
import { SoundPicker } from './sound-picker';

/** One control row fills a phone's width; a tablet fits two side by side. */
const CONTROL_ROW_CLASS = 'w-[340px] shrink grow justify-center';

export function KeyboardScreen(): ReactElement {
  const [isHoldOn, setIsHoldOn] = useState(false);
  const [isFxOpen, setIsFxOpen] = useState(false);
  const closeFx = useCallback(() => setIsFxOpen(false), []);

  // The FX drawer replaces the settings, not the keys, so one hand can play while the other drags.
  return (
    <View className="flex-1 overflow-hidden">
      <View className="flex-row flex-wrap gap-x-6 px-4 py-1.5">
        {!isFxOpen && (
          <>
            <View className={`py-1 ${CONTROL_ROW_CLASS}`}>
              <SoundPicker />
            </View>
            <View className={`py-1 ${CONTROL_ROW_CLASS}`}>
              <RangeControls />
            </View>
            <View className={CONTROL_ROW_CLASS}>
              <GlideControls />
            </View>
          </>
        )}
        <View className={`py-[3px] ${CONTROL_ROW_CLASS}`}>
          <PerformanceToggles
            isHoldOn={isHoldOn}
            isFxOpen={isFxOpen}
            onHoldChange={setIsHoldOn}
            onFxOpenChange={setIsFxOpen}
          />
        </View>
      </View>
      <KeyboardKeys isHoldOn={isHoldOn} />
      {isFxOpen && <FxDrawer placement="inline" onClose={closeFx} />}
    </View>
  );
}
