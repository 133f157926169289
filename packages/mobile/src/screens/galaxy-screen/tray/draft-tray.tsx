import { clearDraftDegrees, DEGREE_COUNT_RANGE, type Degree } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { IconButton } from '../../../components/icon-button';
import { useHelpProps } from '../../../hooks/use-help-props';
import { useIntervalActions } from '../../../hooks/use-interval-actions';
import { useIsNarrowScreen } from '../../../hooks/use-is-narrow-screen';
import { useStableCallback } from '../../../hooks/use-stable-callback';
import { useStudio, useUpdateStudio } from '../../../hooks/use-studio';
import type { DotHighlight } from '../use-dot-highlight';
import { DegreeChipList } from './degree-chip-list';
import { DraftPreviewButton } from './draft-preview-button';
import { useDraftHistory } from './use-draft-history';

interface DraftTrayProps {
  highlight: DotHighlight;
  onTouchDegree: (degree: Degree) => void;
}

export const DraftTray = memo(function DraftTray({
  highlight,
  onTouchDegree,
}: DraftTrayProps): ReactElement {
  const { t } = useTranslation(['galaxy', 'common']);
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const draft = useStudio((data) => data.draft);
  const updateStudio = useUpdateStudio();
  const { canUndo, undoChange } = useDraftHistory();
  const { playInterval } = useIntervalActions();
  const undoHelpProps = useHelpProps(t('tray.undoHelp'));
  const clearHelpProps = useHelpProps(t('tray.clearHelp'));
  const hasOnlyRoot = draft.degrees.length < DEGREE_COUNT_RANGE.min;

  const playDegree = useStableCallback((degree: Degree) => {
    playInterval(degree);
    highlight.flashHighlight(degree.cents);
    onTouchDegree(degree);
  });

  function clearDraft(): void {
    updateStudio((data) => ({ ...data, draft: clearDraftDegrees(data.draft) }));
  }

  return (
    <View className="gap-2.5 rounded-t-sheet border border-b-0 border-divider bg-panelBackground py-3">
      <View className="flex-row items-center gap-1.5 px-4">
        <View accessible className="flex-1">
          <AppText weight="semibold" numberOfLines={1}>
            {t(draft.sourceScaleId === null ? 'tray.newScale' : 'tray.editedScale')}
          </AppText>
          <AppText size="detail" color="detailText" numberOfLines={1}>
            {t('common:noteCount', { count: draft.degrees.length })}
          </AppText>
        </View>
        <IconButton
          icon="corner-up-left"
          label={t('common:actions.undo')}
          disabled={!canUndo}
          onPress={undoChange}
          {...undoHelpProps}
        />
        <DraftPreviewButton draft={draft} highlight={highlight} />
        <Button
          variant="primary"
          label={t(isNarrowScreen ? 'common:actions.save' : 'save.title')}
          aria-label={t('save.title')}
          disabled={hasOnlyRoot}
          onPress={() => navigation.navigate('SaveScale')}
        />
      </View>
      <View className="flex-row items-center gap-1 pr-3">
        <DegreeChipList draft={draft} onPlay={playDegree} />
        {!hasOnlyRoot && (
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('tray.clear')}
            onPress={clearDraft}
            {...clearHelpProps}
          />
        )}
      </View>
    </View>
  );
});
