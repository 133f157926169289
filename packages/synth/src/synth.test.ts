import { buildNoteOff, buildNoteOn, buildSequence } from '../test-support/builders';
import { measureLevelDb } from '../test-support/levels';
import { renderCommands } from '../test-support/render-commands';

const ECHO_FX = { delayMs: 300, delayFeedback: 0.9 };
const SHORT_NOTE = [
  [0, buildNoteOn(440)],
  [0.1, buildNoteOff()],
];

test('stopAll silences live notes, the drone, the preview, the sequence and their echoes', async () => {
  const preview = { previewId: 'rast', frequenciesHz: [600, 700], noteMs: 500, velocity: 100 };
  const commands = [
    [0, buildNoteOn(300)],
    [0, { type: 'setDrone', freqHz: 150 }],
    [0, { type: 'startPreview', preview }],
    [0, { type: 'startSequence', sequence: buildSequence({ stepsHz: [500] }) }],
    [0.45, { type: 'stopAll' }],
  ];

  const { getSamples } = await renderCommands(commands, {
    seconds: 1.5,
    sound: 'pad',
    fx: ECHO_FX,
  });

  expect(measureLevelDb(getSamples(0.6))).toBeLessThan(-90);
});

test('the delay echoes again after stopAll', async () => {
  const commands = [[-0.3, { type: 'stopAll' }], ...SHORT_NOTE];

  const { getSamples } = await renderCommands(commands, { seconds: 0.4, fx: ECHO_FX });

  expect(measureLevelDb(getSamples(0.3))).toBeGreaterThan(-25);
});

test('half the master volume is 12 dB lower', async () => {
  const commands = [
    [0, buildNoteOn(440)],
    [0.3, { type: 'setMasterVolume', volume: 0.5 }],
  ];

  const { getSamples } = await renderCommands(commands, { seconds: 0.7 });

  expect(measureLevelDb(getSamples(0.5)) - measureLevelDb(getSamples(0.1, 0.28))).toBeCloseTo(
    -12,
    0,
  );
});

test('the synth is idle once a released note has ended', async () => {
  const { idleSeconds } = await renderCommands(SHORT_NOTE, { seconds: 1 });

  expect(idleSeconds).toBeCloseTo(0.7, 1);
});

test.each([
  ['a note is held', [[0, buildNoteOn(440)]], {}],
  ['an empty pattern plays', [[0, { type: 'startSequence', sequence: buildSequence() }]], {}],
  ['echoes are audible', SHORT_NOTE, ECHO_FX],
])('the synth is not idle while %s', async (_, commands, fx) => {
  const { idleSeconds } = await renderCommands(commands, { seconds: 1, fx });

  expect(idleSeconds).toBe(0);
});
