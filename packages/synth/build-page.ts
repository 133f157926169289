import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function bundlePageScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'src/page/main.ts')],
    bundle: true,
    minify: true,
    target: ['safari16.4', 'chrome90'],
    write: false,
  });
  return outputFiles[0].text.trim();
}

/** The Content Security Policy allows `script`, identified by its hash, and nothing else. */
function createPageHtml(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    `<title>Kleisma synth</title></head><body><script>${script}</script></body></html>`,
  ].join('');
}

const outputDirectory = path.join(__dirname, 'dist');
const pageHtml = createPageHtml(bundlePageScript());
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'synth-page.ts'),
  `export const SYNTH_PAGE_HTML: string = ${JSON.stringify(pageHtml)};\n`,
);
