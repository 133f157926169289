import { stepPatternHistory, type HistoryDirection } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/app-context';
import { useHelpProps } from '../../hooks/use-help-props';
import { useSetting } from '../../hooks/use-studio';
import { IconButton } from '../icon-button';

/** Each button extends its target outward, away from the other. */
const BUTTON_PROPS = {
  undo: { icon: 'corner-up-left', hitSlop: { top: 3, bottom: 3, left: 6 } },
  redo: { icon: 'corner-up-right', hitSlop: { top: 3, bottom: 3, right: 6 } },
} as const;

function HistoryButton({ direction }: { direction: HistoryDirection }): ReactElement {
  const { t } = useTranslation('patterns');
  const { patternHistoryStore } = useStores();
  const patternId = useSetting('activePatternId');
  const hasSnapshot = useStore(patternHistoryStore, ({ histories }) => {
    const history = histories.get(patternId);
    return history !== undefined && stepPatternHistory(history, direction) !== null;
  });
  const helpProps = useHelpProps(t(`history.${direction}Help`));
  return (
    <IconButton
      label={t(`history.${direction}`)}
      disabled={!hasSnapshot}
      onPress={() => patternHistoryStore.getState().restoreSnapshot(direction)}
      {...BUTTON_PROPS[direction]}
      {...helpProps}
    />
  );
}

/** Undo and redo for the open pattern. */
export function HistoryButtons({ isRedoShown = true }: { isRedoShown?: boolean }): ReactElement {
  return (
    <View className="flex-row rounded-full bg-controlBackground">
      <HistoryButton direction="undo" />
      {isRedoShown && <HistoryButton direction="redo" />}
    </View>
  );
}
