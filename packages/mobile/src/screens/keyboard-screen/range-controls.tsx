import { listIntegers, OCTAVE_COUNT_RANGE, OCTAVE_SHIFT_RANGE } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Stepper } from '../../components/stepper';
import { Touchable } from '../../components/touchable';
import { useDialogs } from '../../dialogs/use-dialogs';
import { formatFrequencyHz, formatSignedNumber } from '../../formatting/numbers';
import { useHelpProps } from '../../hooks/use-help-props';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';

/** The window width, at 100% text, that fits the full labels. */
const MIN_FULL_LABEL_WIDTH = 370;
const PILL_CLASS =
  'min-h-[38px] shrink grow flex-row items-center justify-center gap-1 rounded-full bg-controlBackground px-1.5';

/** The root, the number of octaves and the octave shift. */
export function RangeControls(): ReactElement {
  const { t } = useTranslation('keyboard');
  const navigation = useNavigation();
  const { requestChoice } = useDialogs();
  const { width, fontScale } = useWindowDimensions();
  const updateSettings = useUpdateSettings();
  const frequency = formatFrequencyHz(useSetting('rootHz'));
  const octaveCount = useSetting('octaveCount');
  const octaveShift = useSetting('octaveShift');
  const rootHelpProps = useHelpProps(t('root.help'));
  const octaveCountHelpProps = useHelpProps(t('octaveCount.help'));
  const hasFullLabels = width / fontScale >= MIN_FULL_LABEL_WIDTH;
  const shift = formatSignedNumber(octaveShift);

  async function chooseOctaveCount(): Promise<void> {
    const chosenCount = await requestChoice({
      title: t('octaveCount.title'),
      choices: listIntegers(OCTAVE_COUNT_RANGE).map((value) => ({
        value,
        label: t('octaveCount.value', { octaveCount: value }),
      })),
      selectedValue: octaveCount,
    });
    if (chosenCount !== null) updateSettings({ octaveCount: chosenCount });
  }

  return (
    <View className="flex-row gap-2">
      <Touchable
        aria-label={t('root.buttonLabel', { frequency })}
        hitSlop={3}
        onPress={() => navigation.navigate('RootFrequency')}
        className={PILL_CLASS}
        {...rootHelpProps}
      >
        {hasFullLabels && (
          <AppText size="detail" weight="medium" color="detailText">
            {t('root.label')}
          </AppText>
        )}
        <AppText size="detail" weight="semibold" numberOfLines={1} className="shrink">
          {t('root.value', { frequency })}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('octaveCount.value', { octaveCount })}
        hitSlop={3}
        onPress={chooseOctaveCount}
        className={PILL_CLASS}
        {...octaveCountHelpProps}
      >
        <AppText size="detail" weight="medium" numberOfLines={1} className="shrink">
          {t(hasFullLabels ? 'octaveCount.value' : 'octaveCount.shortValue', { octaveCount })}
        </AppText>
        <Icon name="chevron-down" size={14} color="detailText" />
      </Touchable>
      <Stepper
        label={t('octaveShift.label')}
        helpText={t('octaveShift.help')}
        value={octaveShift}
        valueText={hasFullLabels ? t('octaveShift.value', { shift }) : shift}
        caption={hasFullLabels ? undefined : t('octaveShift.caption')}
        range={OCTAVE_SHIFT_RANGE}
        onChange={(value) => updateSettings({ octaveShift: value })}
      />
    </View>
  );
}
