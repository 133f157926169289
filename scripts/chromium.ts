import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Returns Playwright launch options for the installed Chromium. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  // Skia needs WebGL, which a machine without a GPU provides through SwiftShader.
  return { executablePath: findChromiumPath(), args: ['--enable-unsafe-swiftshader'] };
}
