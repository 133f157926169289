import { compileActiveSequence, DEFAULT_FX, listIndices } from '@kleisma/core';
import { buildPattern, buildStudioData } from '@kleisma/core/test-support/builders';
import fc from 'fast-check';

import { buildGlide, buildNoteOn, buildSequence } from '../../test-support/builders';
import { parseCommand } from './parse-command';

function buildStartSequence(fields) {
  return { type: 'startSequence', sequence: buildSequence(fields) };
}

function buildStartRender(stepCount) {
  const request = { sequence: buildSequence(), stepCount, sound: 'pad', fx: DEFAULT_FX };
  return { type: 'startRender', renderId: 1, request };
}

test.each([
  buildNoteOn(440),
  buildGlide(440, 0),
  { type: 'setFx', fx: DEFAULT_FX },
  { type: 'setDrone', freqHz: null },
  { type: 'stopAll' },
  buildStartRender(9600),
])('a valid $type command is parsed', (command) => {
  expect(parseCommand(JSON.stringify(command))).toEqual(command);
});

test('the largest sequence that the app can compile is parsed', () => {
  const cells = listIndices(72 * 16).map((index) => [index % 72, Math.floor(index / 72)]);
  const data = buildStudioData({
    patterns: [buildPattern({ notes: listIndices(32), stepCount: 32, cells, launchColumns: 16 })],
    settings: { activeScaleId: '72-tet-chromatic' },
  });
  const command = { type: 'updateSequence', sequence: compileActiveSequence(data) };

  expect(parseCommand(JSON.stringify(command))).toEqual(command);
});

test.each([
  ['an unknown type', { type: 'toString' }],
  ['a missing field', { type: 'noteOff' }],
  ['a frequency of NaN', buildNoteOn(NaN)],
  ['a frequency as text', buildNoteOn('440')],
  ['a velocity of 128', buildNoteOn(440, 'key', 128)],
  ['an unknown sound', { type: 'setSound', sound: 'kazoo' }],
  ['a feedback above 0.9', { type: 'setFx', fx: { ...DEFAULT_FX, delayFeedback: 1.1 } }],
  ['a tempo of 0', buildStartSequence({ tempoBpm: 0 })],
  ['no steps', buildStartSequence({ steps: [] })],
  ['a null grid note', buildStartSequence({ gridColumns: [[null]] })],
  ['a million steps to render', buildStartRender(1e6)],
])('a command with %s is rejected', (_, command) => {
  expect(parseCommand(JSON.stringify(command))).toBeNull();
});

test('a command that is not JSON text is rejected', () => {
  expect(parseCommand({ type: 'stopAll' })).toBeNull();
});

test('arbitrary text and JSON are rejected without an exception', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(parseCommand(text)).toBeNull();
    }),
  );
});
