import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '../components/touchable';
import { useEmptyPatternHint } from '../hooks/use-empty-pattern-hint';
import { usePlayback } from '../hooks/use-playback';
import { isSoundingUnattended } from '../stores/playback-store';
import { COLORS } from '../theme/tokens';

// Feather has no filled icons.
const PLAY_PATH = 'M6 3.5v11l9-5.5z';
const STOP_PATH = 'M4 4h10v10H4z';

/** Starts the open pattern, or silences everything while something sounds unattended. */
export const PlayButton = memo(function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const isSounding = usePlayback(isSoundingUnattended);
  const startSequence = usePlayback((state) => state.startSequence);
  const stopAll = usePlayback((state) => state.stopAll);
  useEmptyPatternHint();
  return (
    <Touchable
      aria-label={isSounding ? t('actions.stop') : t('header.play')}
      onPress={isSounding ? stopAll : startSequence}
      className="h-11 w-11 items-center justify-center rounded-full bg-accent"
    >
      <Svg aria-hidden width={18} height={18}>
        <Path
          d={isSounding ? STOP_PATH : PLAY_PATH}
          fill={COLORS.onAccent}
          stroke={COLORS.onAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
});
