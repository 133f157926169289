import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../hooks/app-context';

/** Renders the requested dialog, and clears the request once the route has closed. */
export function DialogRoute(): ReactElement | null {
  const { dialogStore } = useStores();
  useEffect(() => () => dialogStore.setState({ dialog: null }), [dialogStore]);
  return useStore(dialogStore, (state) => state.dialog);
}
