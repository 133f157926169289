import type { PitchContext } from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import type { Choice } from '../../dialogs/choice-dialog';
import { useDialogs } from '../../dialogs/use-dialogs';
import { useEditInGalaxy } from '../../hooks/use-edit-in-galaxy';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';
import { TAB_ICONS } from '../../theme/tab-icons';
import { useExportTuningFile } from '../tuning-files/use-export-tuning-file';
import { useScaleActions } from './use-scale-actions';

type MenuAction = 'rename' | 'duplicate' | 'edit' | 'editPitches' | 'export' | 'delete';

const BUILT_IN_ACTIONS: readonly MenuAction[] = ['duplicate', 'edit', 'export'];

/** Returns the function that shows the actions menu of `context.scale` and runs the choice. */
export function useScaleMenu(context: PitchContext): () => Promise<void> {
  const { t } = useTranslation(['library', 'common']);
  const { scale } = context;
  const navigation = useLibraryNavigation();
  const { requestChoice } = useDialogs();
  const { renameScale, duplicateScale, deleteScale } = useScaleActions(scale);
  const editInGalaxy = useEditInGalaxy();
  const exportTuningFile = useExportTuningFile();

  return async () => {
    const choices: Choice<MenuAction>[] = [
      { value: 'rename', icon: 'edit-2', label: t('common:actions.rename') },
      { value: 'duplicate', icon: 'copy', label: t('common:actions.duplicate') },
      {
        value: 'edit',
        icon: TAB_ICONS.Galaxy,
        label: t('menu.edit'),
        description: scale.builtIn ? t('menu.editCopyDescription') : undefined,
      },
      { value: 'editPitches', icon: 'type', label: t('menu.editPitches') },
      { value: 'export', icon: 'share', label: t('menu.export') },
      { value: 'delete', icon: 'trash-2', label: t('common:actions.delete'), isDestructive: true },
    ];
    const action = await requestChoice({
      title: scale.name,
      choices: choices.filter(({ value }) => !scale.builtIn || BUILT_IN_ACTIONS.includes(value)),
    });
    if (action === 'rename') await renameScale();
    if (action === 'duplicate') duplicateScale();
    if (action === 'edit') await editInGalaxy(scale);
    if (action === 'editPitches') navigation.navigate('TypePitches', { scaleId: scale.id });
    if (action === 'export') await exportTuningFile(context);
    if (action === 'delete') await deleteScale();
  };
}
