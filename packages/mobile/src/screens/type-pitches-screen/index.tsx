import { createPitchForm, haveSameFormText, readPitchForm, setPeriodText } from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/button';
import { FormScrollView } from '../../components/form-scroll-view';
import { ManualTuningNotice } from '../../components/manual-tuning-notice';
import { ScreenHeader } from '../../components/screen-header';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useGoBack } from '../../hooks/use-go-back';
import { useShowMyScales } from '../../hooks/use-show-my-scales';
import { useStudio } from '../../hooks/use-studio';
import { useToast } from '../../hooks/use-toast';
import { useUnsavedScaleContext } from '../../hooks/use-unsaved-scale-context';
import { FormatLegend } from './format-legend';
import { formatFormProblem } from './format-reading';
import { PitchLineList } from './pitch-line-list';
import { TypedScaleOverview } from './typed-scale-overview';
import { useSaveTypedScale } from './use-save-typed-scale';

/** Leaves room for the title on a 320 pt screen at the largest text size. */
const SAVE_BUTTON_STYLE = { minWidth: 56, paddingLeft: 8, paddingRight: 8 };

/** With `scaleId`, the screen edits that user scale. */
type TypePitchesScreenProps = StaticScreenProps<{ scaleId: string } | undefined>;

export function TypePitchesScreen({ route: { params } }: TypePitchesScreenProps): ReactElement {
  const { t } = useTranslation(['typePitches', 'common']);
  const goBack = useGoBack();
  const showMyScales = useShowMyScales();
  const showToast = useToast();
  const sourceScale = useStudio((data) => params && data.userScales.get(params.scaleId));
  const saveTypedScale = useSaveTypedScale(sourceScale);

  const [initialForm] = useState(() => createPitchForm(sourceScale));
  const [form, setForm] = useState(initialForm);
  const reading = useMemo(() => readPitchForm(form), [form]);
  const context = useUnsavedScaleContext(reading.pitches);
  const disableDiscardGuard = useDiscardGuard(
    !haveSameFormText(form, initialForm),
    t('discardMessage'),
  );

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (reading.problem) {
      showToast(formatFormProblem(reading.problem), 'error');
      return;
    }
    const savedScale = await saveTypedScale(reading.pitches);
    if (savedScale === null) return;

    disableDiscardGuard();
    showToast(t('savedToast', { name: savedScale.name }), 'success');
    if (savedScale.id !== sourceScale?.id) showMyScales(savedScale.id);
    else goBack();
  }

  return (
    <View className="w-full max-w-[640px] flex-1 self-center">
      <ScreenHeader title={t(sourceScale ? 'editTitle' : 'title')}>
        <Button
          variant="primary"
          label={t('common:actions.save')}
          style={SAVE_BUTTON_STYLE}
          onPress={submitForm}
        />
      </ScreenHeader>
      <FormScrollView className="gap-4 px-4 pb-6">
        <TypedScaleOverview
          context={context}
          periodText={form.period.text}
          period={reading.period}
          onChangePeriodText={(text) => setForm(setPeriodText(form, text))}
        />
        <ManualTuningNotice context={context} />
        <PitchLineList form={form} reading={reading} context={context} onChange={setForm} />
        <FormatLegend />
      </FormScrollView>
    </View>
  );
}
