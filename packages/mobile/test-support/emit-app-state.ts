import { AppState, type AppStateStatus } from 'react-native';

/** Calls each listener that the mocked AppState has received since the mocks were cleared. */
export function emitAppState(appState: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
}
