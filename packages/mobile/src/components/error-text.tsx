import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/use-announcement';
import { AppText } from './app-text';

/** An inline error, shown beside the input that caused it. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" size="detail" color="danger">
      {message}
    </AppText>
  );
}
