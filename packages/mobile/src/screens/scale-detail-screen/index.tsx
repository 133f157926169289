import { findScale } from '@kleisma/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStudio } from '../../hooks/use-studio';
import { ScaleDetail } from './scale-detail';

type ScaleDetailScreenProps = StaticScreenProps<{ scaleId: string }>;

export function ScaleDetailScreen({ route }: ScaleDetailScreenProps): ReactElement | null {
  const scale = useStudio((data) => findScale(data, route.params.scaleId));
  // The scale is absent between its deletion and the removal of this route.
  return scale ? <ScaleDetail scale={scale} /> : null;
}
