import {
  findScale,
  getActiveScale,
  getMaxSnapErrorCents,
  hasOnlyRatios,
  MIN_REPORTED_ERROR_CENTS,
  selectAutoTuning,
  setTuningOverride,
  TUNING_IDS,
  type TuningId,
} from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { formatCents } from '../../formatting/numbers';
import { formatTuningName } from '../../formatting/tuning-name';
import { useGoBack } from '../../hooks/use-go-back';
import { useStudio, useUpdateStudio } from '../../hooks/use-studio';

/** `null` is Auto. */
const OVERRIDE_OPTIONS = [null, ...TUNING_IDS];

export function TuningSheet({ route }: StaticScreenProps<{ scaleId: string }>): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const goBack = useGoBack();
  const updateStudio = useUpdateStudio();
  const scale = useStudio((data) => findScale(data, route.params.scaleId) ?? getActiveScale(data));
  const selectedOverride = useStudio(({ settings }) =>
    settings.tuningMode === 'manual' ? settings.manualTuningId : null,
  );
  const autoTuningId = selectAutoTuning(scale);
  const autoDescription = t('tuning.autoDescription', {
    tuningName: formatTuningName(autoTuningId, scale),
  });

  function getOptionLabel(override: TuningId | null): string {
    if (override === null) return t('common:header.auto');
    if (override === 'ji') return t(hasOnlyRatios(scale.degrees) ? 'tuning.ji' : 'tuning.exact');
    return formatTuningName(override, scale);
  }

  function getErrorText(tuningId: TuningId): string {
    const errorCents = getMaxSnapErrorCents(scale, tuningId);
    return errorCents < MIN_REPORTED_ERROR_CENTS
      ? t('tuning.noError')
      : t('tuning.error', { cents: formatCents(errorCents) });
  }

  function selectOverride(override: TuningId | null): void {
    updateStudio((data) => setTuningOverride(data, override));
    goBack();
  }

  return (
    <Sheet title={t('tuning.title')} layout="menu">
      <AppText size="detail" color="detailText" className="px-4 pb-3">
        {t('tuning.explanation', { name: scale.name })}
      </AppText>
      <View role="radiogroup" aria-label={t('tuning.title')}>
        {OVERRIDE_OPTIONS.map((override) => {
          const isSelected = override === selectedOverride;
          return (
            <ListRow
              key={override ?? 'auto'}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'check-circle' : 'circle'}
              color={isSelected ? 'accent' : 'bodyText'}
              label={getOptionLabel(override)}
              description={override === null ? autoDescription : undefined}
              trailing={
                <AppText size="detail" color="detailText" isTabular>
                  {getErrorText(override ?? autoTuningId)}
                </AppText>
              }
              className={isSelected ? 'bg-accent/5' : 'bg-transparent'}
              onPress={() => selectOverride(override)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
