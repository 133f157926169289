import { collectNameKeys, deleteUserScale, renameUserScale, type Scale } from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useStores } from '../../hooks/app-context';
import { useAddScale } from '../../hooks/use-add-scale';
import { useShowMyScales } from '../../hooks/use-show-my-scales';
import { useToast } from '../../hooks/use-toast';
import { useLibraryNavigation } from '../../navigation/use-library-navigation';

interface ScaleActions {
  renameScale: () => Promise<void>;
  duplicateScale: () => void;
  deleteScale: () => Promise<void>;
}

export function useScaleActions(scale: Scale): ScaleActions {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useLibraryNavigation();
  const { studioStore } = useStores();
  const { requestConfirmation, requestName } = useDialogs();
  const addScale = useAddScale();
  const showMyScales = useShowMyScales();
  const showToast = useToast();

  async function renameScale(): Promise<void> {
    const name = await requestName({
      title: t('menu.renameTitle'),
      initialName: scale.name,
      usedNameKeys: collectNameKeys(studioStore.getState().userScales.values(), scale.id),
    });
    if (name === null || name === scale.name) return;
    studioStore.setState((data) => renameUserScale(data, scale, name, new Date().toISOString()));
  }

  function duplicateScale(): void {
    const copy = addScale({ ...scale, name: t('common:copyName', { name: scale.name }) });
    if (copy) showMyScales(copy.id);
  }

  async function deleteScale(): Promise<void> {
    const isActive = studioStore.getState().settings.activeScaleId === scale.id;
    const isConfirmed = await requestConfirmation({
      title: t('menu.deleteTitle', { name: scale.name }),
      message: t(isActive ? 'menu.deleteActiveMessage' : 'menu.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    studioStore.setState((data) => deleteUserScale(data, scale));
    showToast(t('menu.deleted', { name: scale.name }), 'success');
  }

  return { renameScale, duplicateScale, deleteScale };
}
