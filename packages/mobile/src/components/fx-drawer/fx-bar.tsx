import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHelpProps } from '../../hooks/use-help-props';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { formatFxValue } from './format-fx-value';
import { useDebouncedFxValue } from './use-debounced-fx-value';

/** The collapsed FX drawer: a bar with a summary of the values. */
export function FxBar({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('fx');
  const helpProps = useHelpProps(t('help'));
  const delayText = formatFxValue('delayMs', useDebouncedFxValue('delayMs').value);
  const summary = t('summary', {
    cutoff: formatFxValue('cutoffHz', useDebouncedFxValue('cutoffHz').value),
    room: formatFxValue('reverbSize', useDebouncedFxValue('reverbSize').value),
    mix: formatFxValue('reverbMix', useDebouncedFxValue('reverbMix').value),
    delay: useDebouncedFxValue('delayFeedback').value === 0 ? t('noDelay') : delayText,
  });

  return (
    <Touchable
      aria-label={t('barLabel', { summary })}
      onPress={onPress}
      className="h-12 flex-row items-center gap-2 rounded-t-sheet bg-panelBackground px-4"
      {...helpProps}
    >
      <Icon name="sliders" size={16} />
      <AppText weight="semibold">{t('title')}</AppText>
      <AppText isTabular size="detail" color="detailText" numberOfLines={1} className="flex-1">
        {summary}
      </AppText>
      <Icon name="chevron-up" />
    </Touchable>
  );
}
