import { buildSync } from 'esbuild';

/** Returns a script that assigns the exports of the module at `entryPath` to `globalName`. */
export function bundleForBrowser(entryPath: string, globalName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    globalName,
    write: false,
  });
  return outputFiles[0].text;
}
