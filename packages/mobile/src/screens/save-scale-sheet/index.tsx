import { findDraftSourceScale } from '@kleisma/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { PitchCircle } from '../../components/pitch-circle';
import { Sheet } from '../../components/sheet';
import { SheetTitle } from '../../components/sheet-title';
import { TextField } from '../../components/text-field';
import { useStores } from '../../hooks/app-context';
import { useSaveScaleForm } from './use-save-scale-form';

export function SaveScaleSheet(): ReactElement {
  const { t } = useTranslation(['galaxy', 'common']);
  // A snapshot, because saving empties the draft while the sheet is still on screen.
  const [data] = useState(useStores().studioStore.getState);
  const { values, errors, changeValue, submitForm } = useSaveScaleForm(data);
  const savesInPlace = findDraftSourceScale(data)?.builtIn === false;
  const title = t(savesInPlace ? 'save.editTitle' : 'save.title');

  const header = (
    <View className="flex-row items-center gap-3">
      <PitchCircle pitches={data.draft} size={40} />
      <View className="flex-1">
        <SheetTitle title={title} />
        <AppText size="detail" color="detailText">
          {t('common:noteCount', { count: data.draft.degrees.length })}
        </AppText>
      </View>
    </View>
  );
  const footer = (
    <Button size="large" variant="primary" label={t('common:actions.save')} onPress={submitForm} />
  );

  return (
    <Sheet title={title} header={header} footer={footer}>
      <TextField
        label={t('common:nameLabel')}
        placeholder={t('save.namePlaceholder')}
        value={values.name}
        errorMessage={errors.name && t(`common:errors.${errors.name}`)}
        autoFocus={!savesInPlace}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => changeValue('name', text)}
        onSubmitEditing={submitForm}
      />
      <TextField
        label={t('save.traditionLabel')}
        placeholder={t('save.traditionPlaceholder')}
        value={values.tradition}
        errorMessage={errors.tradition && t(`common:errors.${errors.tradition}`)}
        returnKeyType="done"
        onChangeText={(text) => changeValue('tradition', text)}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
