import ts from 'typescript';

import { findWorkletFaults } from './worklet-faults';

function listFaultMessages(sourceText) {
  const options = { noLib: true, types: [] };
  const host = {
    ...ts.createCompilerHost(options),
    getSourceFile: (fileName) => ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest),
  };
  const program = ts.createProgram(['input.ts'], options, host);
  return findWorkletFaults(program).map((fault) => fault.message);
}

test('a worklet may call an earlier worklet', () => {
  const messages = listFaultMessages(`
    function getX() { 'worklet'; }
    function getY() { 'worklet'; getX(); }`);

  expect(messages).toEqual([]);
});

test('a worklet may not call a later worklet', () => {
  const messages = listFaultMessages(`
    function getY() { 'worklet'; getX(); }
    function getX() { 'worklet'; }`);

  expect(messages).toEqual(['getX is declared after the worklet that captures it']);
});

test.each(['useAnimatedStyle(() => getX())', 'Gesture.Pan().onEnd(() => getX())'])(
  '%s may not call a plain function',
  (callText) => {
    expect(listFaultMessages(`function getX() {} ${callText}`)).toEqual(['getX is not a worklet']);
  },
);

test('a gesture that runs on the JavaScript thread may call a plain function', () => {
  const messages = listFaultMessages(`
    function getX() {}
    Gesture.Pan().onEnd(() => getX()).runOnJS(true);`);

  expect(messages).toEqual([]);
});

test('a default parameter of a worklet may not read a constant', () => {
  const messages = listFaultMessages(`const MAX_X = 1; function getX(x = MAX_X) { 'worklet'; }`);

  expect(messages).toEqual(['a default parameter cannot read the closure']);
});
