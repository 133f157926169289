import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { formatCents, formatCentsWithUnit } from '../../formatting/numbers';
import { getPitchColor, getPitchTextColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';

interface LinePitchButtonProps {
  lineNumber: number;
  cents: number;
  onPress: () => void;
}

/** Shows the cents that a line was read as, and plays them. */
export function LinePitchButton({
  lineNumber,
  cents,
  onPress,
}: LinePitchButtonProps): ReactElement {
  const { t } = useTranslation('typePitches');
  return (
    <Touchable
      aria-label={t('playLine', { lineNumber, cents: formatCents(cents) })}
      hitSlop={{ top: 7, bottom: 7 }}
      className="ml-2 min-h-[30px] min-w-[72px] items-center justify-center rounded-full px-2"
      style={{ backgroundColor: getPitchColor(cents, RESTING_PITCH_OPACITY) }}
      onPress={onPress}
    >
      <AppText size="detail" weight="medium" isTabular style={{ color: getPitchTextColor(cents) }}>
        {formatCentsWithUnit(cents)}
      </AppText>
    </Touchable>
  );
}
