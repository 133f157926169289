import { findScale, getActiveScale, type Pattern } from '@kleisma/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { useStudio } from '../../hooks/use-studio';
import { PatternThumbnail } from './pattern-thumbnail';

interface PatternRowProps {
  pattern: Pattern;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PatternRow({ pattern, trailing, onPress }: PatternRowProps): ReactElement {
  const { t } = useTranslation('patterns');
  const scale = useStudio((data) => findScale(data, pattern.scaleId) ?? getActiveScale(data));
  const isOpen = useStudio((data) => data.settings.activePatternId === pattern.id);
  return (
    <View
      className={`flex-row items-center pr-2 ${isOpen ? 'bg-controlBackground' : 'bg-transparent'}`}
    >
      <Touchable
        aria-label={t(isOpen ? 'picker.openRow' : 'picker.row', {
          name: pattern.name,
          scaleName: scale.name,
        })}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4 pr-1"
      >
        <PatternThumbnail pattern={pattern} scale={scale} />
        <View className="flex-1">
          <AppText weight="medium" color={isOpen ? 'accent' : 'bodyText'} numberOfLines={2}>
            {pattern.name}
          </AppText>
          <AppText size="detail" color="detailText" numberOfLines={1}>
            {scale.name}
          </AppText>
        </View>
        {isOpen && <Icon name="check" color="accent" />}
      </Touchable>
      {trailing}
    </View>
  );
}
