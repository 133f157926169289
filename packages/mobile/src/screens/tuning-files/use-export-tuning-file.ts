import {
  TUNING_FILE_FORMATS,
  writeTuningFile,
  type PitchContext,
  type TuningFileFormat,
} from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/icon';
import { useDialogs } from '../../dialogs/use-dialogs';
import { formatFrequencyHz } from '../../formatting/numbers';
import { formatTuningName } from '../../formatting/tuning-name';
import { useShareFile } from '../../hooks/use-share-file';

/** Tuning files have no registered MIME type. */
const MIME_TYPE = 'application/octet-stream';

const FORMAT_ICONS: Record<TuningFileFormat, IconName> = {
  scl: 'file-text',
  kbm: 'map',
  ascl: 'tag',
  tun: 'sliders',
};

/** Returns a function that asks for a format, then shares the pitches that sound in `context`. */
export function useExportTuningFile(): (context: PitchContext) => Promise<void> {
  const { t } = useTranslation('tuningFiles', { keyPrefix: 'export' });
  const { requestChoice } = useDialogs();
  const shareFile = useShareFile();

  return async (context) => {
    const format = await requestChoice({
      title: t('title'),
      message: t('message', {
        tuningName: formatTuningName(context.tuningId, context.scale),
        rootHz: formatFrequencyHz(context.rootHz),
      }),
      choices: TUNING_FILE_FORMATS.map((value) => ({
        value,
        label: t(`formats.${value}.label`),
        description: t(`formats.${value}.description`),
        icon: FORMAT_ICONS[value],
      })),
    });
    if (format === null) return;
    const file = writeTuningFile(context, format, t('fallbackFileName'));
    await shareFile({ ...file, mimeType: MIME_TYPE });
  };
}
