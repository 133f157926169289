import { spawnExpo } from './expo-cli';

const [workspaceDirectory, ...args] = process.argv.slice(2);

spawnExpo(workspaceDirectory, args).on('exit', (exitCode) => process.exit(exitCode ?? 1));
