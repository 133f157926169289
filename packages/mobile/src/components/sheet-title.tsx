import type { ReactElement } from 'react';

import { AppText } from './app-text';

/** The heading of a sheet. A sheet with its own `header` includes it there. */
export function SheetTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" size="heading" weight="semibold" numberOfLines={4}>
      {title}
    </AppText>
  );
}
