import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as waitMs } from 'node:timers/promises';
import qrCode from 'qrcode-terminal';

import { spawnExpo } from './expo-cli';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 250;

const serverProcesses: ChildProcess[] = [];

function stopServers(exitCode: number): never {
  for (const serverProcess of serverProcesses) serverProcess.kill();
  process.exit(exitCode);
}

function isServerReady(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startServer(workspaceDirectory: string, port: number): Promise<void> {
  const serverProcess = spawnExpo(workspaceDirectory, ['start', '--port', String(port)]);
  serverProcess.on('exit', (exitCode) => stopServers(exitCode ?? 1));
  serverProcesses.push(serverProcess);
  while (!(await isServerReady(port))) await waitMs(POLL_INTERVAL_MS);
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? 'localhost';
}

async function startDevServers(): Promise<void> {
  // Loading either Metro configuration empties NativeWind's native style cache, so the phone
  // server, which fills that cache, starts last.
  await startServer('dev', PREVIEW_PORT);
  await startServer('packages/mobile', PHONE_PORT);

  const phoneUrl = `exp://${getLanAddress()}:${PHONE_PORT}`;
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Phone:           ${phoneUrl}`);
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
}

process.on('SIGINT', () => stopServers(0));
process.on('SIGTERM', () => stopServers(0));
void startDevServers();
