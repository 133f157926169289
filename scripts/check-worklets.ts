/**
 * Reports code that runs on the UI thread and would crash there. The preview and Jest run
 * worklets on the JavaScript thread, so neither shows these faults.
 */
import path from 'node:path';
import ts from 'typescript';

import { findWorkletFaults } from './worklet-faults';

const ROOT_DIRECTORY = path.join(__dirname, '..');

const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
const program = ts.createProgram([path.join(ROOT_DIRECTORY, 'packages/mobile/index.tsx')], options);

for (const { node, message } of findWorkletFaults(program)) {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  console.error(`${path.relative(ROOT_DIRECTORY, sourceFile.fileName)}:${line + 1} ${message}`);
  process.exitCode = 1;
}
