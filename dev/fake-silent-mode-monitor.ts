import type { SilentModeMonitor, SilentModeState } from '@kleisma/mobile/src/services/app-services';

/** A SilentModeMonitor whose state is set by a test or from the preview's console. */
export class FakeSilentModeMonitor implements SilentModeMonitor {
  private state: SilentModeState = 'audible';
  private readonly listeners = new Set<(state: SilentModeState) => void>();

  subscribe(listener: (state: SilentModeState) => void): () => void {
    this.listeners.add(listener);
    listener(this.state);
    return () => this.listeners.delete(listener);
  }

  setState(state: SilentModeState): void {
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }
}
