import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScaleBrowser } from './scale-browser';

/** `savedAtMs` differs on each save, so that saving one scale twice resets the view twice. */
type LibraryScreenProps = StaticScreenProps<
  { savedScaleId: string; savedAtMs: number } | undefined
>;

export function LibraryScreen({ route: { params } }: LibraryScreenProps): ReactElement {
  return <ScaleBrowser key={params?.savedAtMs} savedScaleId={params?.savedScaleId} />;
}
