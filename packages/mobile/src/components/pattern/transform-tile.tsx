import {
  createRandomSeed,
  getActiveScale,
  hasEqualContent,
  PATTERN_TRANSFORMS,
  type PatternTransformId,
  type SequenceLayer,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHelpProps } from '../../hooks/use-help-props';
import { useEditPattern, usePattern } from '../../hooks/use-pattern';
import { useStudio } from '../../hooks/use-studio';
import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';

const TRANSFORM_ICONS: Record<PatternTransformId, IconName> = {
  shiftLeft: 'arrow-left',
  shiftRight: 'arrow-right',
  transposeDown: 'arrow-down',
  transposeUp: 'arrow-up',
  randomize: 'shuffle',
  clear: 'trash-2',
};

interface TransformTileProps {
  layer: SequenceLayer;
  transformId: PatternTransformId;
}

/** Applies one transform. It is disabled while the transform would change nothing. */
export function TransformTile({ layer, transformId }: TransformTileProps): ReactElement {
  const { t } = useTranslation('patterns');
  const editPattern = useEditPattern();
  const helpProps = useHelpProps(t(`tools.${transformId}.help`));
  const degreeCount = useStudio((data) => getActiveScale(data).degrees.length);
  const transformPattern = PATTERN_TRANSFORMS[layer][transformId];
  const isDisabled = usePattern(
    (pattern) =>
      transformId !== 'randomize' &&
      hasEqualContent(transformPattern(pattern, degreeCount, pattern.randomSeed), pattern),
  );
  const label = t(`tools.${transformId}.label`);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() =>
        editPattern((pattern) => transformPattern(pattern, degreeCount, createRandomSeed()))
      }
      className="min-h-[68px] flex-1 items-center justify-center gap-1.5 rounded-key bg-controlBackground p-1"
      {...helpProps}
    >
      <Icon name={TRANSFORM_ICONS[transformId]} size={20} />
      <AppText size="detail" weight="medium" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
