import {
  getMaxSnapErrorCents,
  isInRange,
  MIN_REPORTED_ERROR_CENTS,
  ROOT_HZ_RANGE,
  setTuningOverride,
  type PitchContext,
} from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { formatCents, formatFrequencyHz } from '../../formatting/numbers';
import { formatTuningName } from '../../formatting/tuning-name';
import { useSetting, useUpdateSettings, useUpdateStudio } from '../../hooks/use-studio';

export function TuningCard({ context }: { context: PitchContext }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const updateStudio = useUpdateStudio();
  const updateSettings = useUpdateSettings();
  const tuningMode = useSetting('tuningMode');

  const { scale, tuningId, rootHz } = context;
  const errorCents = getMaxSnapErrorCents(scale, tuningId);
  const movesNotes = errorCents >= MIN_REPORTED_ERROR_CENTS;
  const referenceRootHz = scale.referenceRootHz ?? rootHz;
  const offersReferenceRoot =
    referenceRootHz !== rootHz && isInRange(referenceRootHz, ROOT_HZ_RANGE);

  return (
    <Card>
      <ListRow
        label={t('tuning.title')}
        description={
          movesNotes
            ? t('tuning.movesNotes', { cents: formatCents(errorCents) })
            : t('tuning.movesNoNotes')
        }
        trailing={
          <View className="flex-row items-center gap-1">
            <AppText weight="medium">
              {`${t(`common:header.${tuningMode}`)} · ${formatTuningName(tuningId, scale)}`}
            </AppText>
            <Icon name="chevron-right" size={16} />
          </View>
        }
        onPress={() => navigation.navigate('Tuning', { scaleId: scale.id })}
      />
      {movesNotes && (
        <ListRow
          icon="target"
          label={t('detail.playAsWritten')}
          className="border-t border-divider"
          onPress={() => updateStudio((data) => setTuningOverride(data, 'ji'))}
        />
      )}
      {offersReferenceRoot && (
        <ListRow
          icon="anchor"
          label={t('detail.useReferenceRoot', { frequency: formatFrequencyHz(referenceRootHz) })}
          description={t('detail.referenceRootDescription')}
          className="border-t border-divider"
          onPress={() => updateSettings({ rootHz: referenceRootHz })}
        />
      )}
    </Card>
  );
}
