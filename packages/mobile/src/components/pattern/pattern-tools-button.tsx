import type { SequenceLayer } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useHelpProps } from '../../hooks/use-help-props';
import { IconButton } from '../icon-button';
import { PatternToolsSheet } from './pattern-tools-sheet';

export function PatternToolsButton({ layer }: { layer: SequenceLayer }): ReactElement {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  const { openDialog } = useDialogs();
  const helpProps = useHelpProps(t('tools.help'));

  async function openTools(): Promise<void> {
    const isExportRequested = await openDialog<boolean>((onSubmit) => (
      <PatternToolsSheet layer={layer} onExport={() => onSubmit(true)} />
    ));
    if (isExportRequested) navigation.navigate('Export');
  }

  return (
    <IconButton
      icon="more-horizontal"
      label={t(`tools.title.${layer}`)}
      onPress={openTools}
      {...helpProps}
    />
  );
}
