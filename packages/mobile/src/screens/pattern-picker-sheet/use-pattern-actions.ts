import {
  addPattern,
  collectNameKeys,
  createExamplePattern,
  createPattern,
  deletePattern,
  EXAMPLE_SCORES,
  openPattern,
  PatternLimitError,
  renamePattern,
  updateSettings,
  type ExampleId,
  type Pattern,
  type StudioData,
} from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useServices, useStores } from '../../hooks/app-context';
import { useToast } from '../../hooks/use-toast';

type StudioOperation = (data: StudioData) => StudioData;

/** Each `open…` action closes the picker. */
interface PatternActions {
  openStoredPattern: (pattern: Pattern) => void;
  openNewPattern: () => void;
  /** Opens a copy of the example, at the example's tempo. */
  openExample: (exampleId: ExampleId) => void;
  showPatternMenu: (pattern: Pattern) => Promise<void>;
}

export function usePatternActions(): PatternActions {
  const { t } = useTranslation(['patterns', 'common']);
  const navigation = useNavigation();
  const { createId } = useServices();
  const { studioStore } = useStores();
  const { requestChoice, requestConfirmation, requestName } = useDialogs();
  const showToast = useToast();

  function createRecordFields(name: string): Pick<Pattern, 'id' | 'name' | 'updatedAt'> {
    return { id: createId(), name, updatedAt: new Date().toISOString() };
  }

  function createEmptyPattern(): Pattern {
    const scaleId = studioStore.getState().settings.activeScaleId;
    return createPattern({ ...createRecordFields(t('picker.newName')), scaleId });
  }

  /** Returns `false`, after showing the reason, if `operation` exceeds the pattern limit. */
  function applyOperation(operation: StudioOperation): boolean {
    try {
      studioStore.setState(operation);
      return true;
    } catch (error) {
      if (!(error instanceof PatternLimitError)) throw error;
      showToast(t(`errors.${error.code}`, error.values), 'error');
      return false;
    }
  }

  function applyOperationAndClose(operation: StudioOperation): void {
    // The sheet still receives taps while it fades out.
    if (navigation.isFocused() && applyOperation(operation)) navigation.goBack();
  }

  function addAndOpenPattern(pattern: Pattern, tempoBpm: number): void {
    applyOperationAndClose((data) =>
      updateSettings(openPattern(addPattern(data, pattern), pattern), { tempo: tempoBpm }),
    );
  }

  async function requestRename(pattern: Pattern): Promise<void> {
    const name = await requestName({
      title: t('picker.renameTitle'),
      initialName: pattern.name,
      usedNameKeys: collectNameKeys(studioStore.getState().patterns.values(), pattern.id),
    });
    if (name === null || name === pattern.name) return;
    applyOperation((data) => renamePattern(data, pattern, name, new Date().toISOString()));
  }

  function duplicatePattern(pattern: Pattern): void {
    const fields = createRecordFields(t('common:copyName', { name: pattern.name }));
    applyOperation((data) => addPattern(data, { ...pattern, ...fields }));
  }

  async function requestDeletion(pattern: Pattern): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('picker.deleteTitle', { name: pattern.name }),
      message: t('picker.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      applyOperation((data) => deletePattern(data, pattern.id, createEmptyPattern()));
  }

  async function showPatternMenu(pattern: Pattern): Promise<void> {
    const action = await requestChoice({
      title: pattern.name,
      choices: [
        { value: 'rename', icon: 'edit-2', label: t('common:actions.rename') },
        { value: 'duplicate', icon: 'copy', label: t('common:actions.duplicate') },
        {
          value: 'delete',
          icon: 'trash-2',
          label: t('common:actions.delete'),
          isDestructive: true,
        },
      ],
    });
    if (action === 'rename') await requestRename(pattern);
    if (action === 'duplicate') duplicatePattern(pattern);
    if (action === 'delete') await requestDeletion(pattern);
  }

  return {
    openStoredPattern: (pattern) => applyOperationAndClose((data) => openPattern(data, pattern)),
    openNewPattern: () =>
      addAndOpenPattern(createEmptyPattern(), studioStore.getState().settings.tempo),
    openExample: (exampleId) => {
      const fields = createRecordFields(t(`examples.${exampleId}`));
      addAndOpenPattern(
        createExamplePattern(exampleId, fields),
        EXAMPLE_SCORES[exampleId].tempoBpm,
      );
    },
    showPatternMenu,
  };
}
