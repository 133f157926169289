import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

/** Keeps Expo off the network and out of interactive mode. The caller's environment overrides it. */
const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI in `workspaceDirectory`, which is relative to the repository root. */
export function spawnExpo(workspaceDirectory: string, args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..', workspaceDirectory),
    env: { ...DEFAULT_ENVIRONMENT, ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
