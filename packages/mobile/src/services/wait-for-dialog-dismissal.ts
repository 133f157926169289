import { Platform } from 'react-native';

const DISMISSAL_MS = 250;

/**
 * Call this before presenting a system sheet. On iOS a dialog's view controller is dismissed after
 * its route has unmounted, and React Navigation reports no event for that. A sheet presented
 * earlier is dismissed with the dialog, and its promise never settles.
 */
export async function waitForDialogDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
}
