import type { RestoreOptions, RestorePlan } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { PitchCircle } from '../../components/pitch-circle';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { Switch } from '../../components/switch';
import { TAB_ICONS } from '../../theme/tab-icons';
import { MergeSummary } from './merge-summary';

interface RestoreSheetProps {
  plan: RestorePlan;
  onSubmit: (options: RestoreOptions) => void;
}

/** Shows what `plan` adds, and asks whether to restore the settings too. */
export function RestoreSheet({ plan, onSubmit }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'preview' });
  const [includesSettings, setIncludesSettings] = useState(false);
  const scaleCount = plan.scales.addedRecords.length;
  const patternCount = plan.patterns.addedRecords.length;
  const hasChanges = includesSettings || scaleCount + patternCount > 0;

  const header = (
    <View>
      <SheetTitle title={t('title')} />
      <AppText size="detail" color="detailText">
        {t('createdAt', { date: new Date(plan.backupCreatedAt) })}
      </AppText>
    </View>
  );
  const footer = (
    <>
      <View className="flex-row items-center gap-3 py-1.5">
        <View className="flex-1">
          <AppText weight="medium">{t('includeSettings')}</AppText>
          <AppText size="detail" color="detailText">
            {t('includeSettingsDescription')}
          </AppText>
        </View>
        <Switch
          label={t('includeSettings')}
          isOn={includesSettings}
          onChange={setIncludesSettings}
        />
      </View>
      <Button
        variant="primary"
        size="large"
        label={t(hasChanges ? 'restore' : 'nothingToRestore')}
        disabled={!hasChanges}
        onPress={() => onSubmit({ includesSettings })}
      />
    </>
  );

  return (
    <Sheet title={t('title')} header={header} footer={footer}>
      <View className="gap-2">
        <MergeSummary
          title={t('addedScales', { count: scaleCount })}
          merge={plan.scales}
          renderArtwork={(scale) => <PitchCircle pitches={scale} size={28} />}
        />
        <MergeSummary
          title={t('addedPatterns', { count: patternCount })}
          merge={plan.patterns}
          renderArtwork={() => <Icon name={TAB_ICONS.Sequencer} color="detailText" />}
        />
      </View>
    </Sheet>
  );
}
