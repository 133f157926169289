import { convertRatioToCents, SOUND_IDS } from '@kleisma/core';

import { buildNoteOff, buildNoteOn, buildSequence } from '../../test-support/builders';
import { convertToDb, measureLevelDb } from '../../test-support/levels';
import { renderCommands, SAMPLE_RATE_HZ } from '../../test-support/render-commands';
import { measureCentroidHz, measureFrequencyHz, measurePartial } from '../../test-support/spectrum';

const TEST_FREQUENCIES_HZ = [55, 130.81, 449.95, 1234.5, 3520];

function renderNote(sound, frequencyHz, velocity = 100, seconds = 1.2) {
  return renderCommands([[0, buildNoteOn(frequencyHz, 'key', velocity)]], { seconds, sound });
}

function measurePartialDb(samples, frequencyHz) {
  return convertToDb(measurePartial(samples, SAMPLE_RATE_HZ, frequencyHz).amplitude);
}

describe.each(SOUND_IDS)('%s', (sound) => {
  const maxErrorCents = sound === 'sine' ? 0.01 : 0.5;

  test.each(TEST_FREQUENCIES_HZ)(
    `is within ${maxErrorCents} cent at %d Hz`,
    async (frequencyHz) => {
      const { getSamples } = await renderNote(sound, frequencyHz);

      const measuredHz = measureFrequencyHz(getSamples(0.1, 1.1), SAMPLE_RATE_HZ);

      expect(Math.abs(convertRatioToCents(measuredHz, frequencyHz))).toBeLessThan(maxErrorCents);
    },
  );

  test('is louder at a higher velocity', async () => {
    const soft = await renderNote(sound, 262, 40);
    const loud = await renderNote(sound, 262, 120);

    expect(measureLevelDb(loud.getSamples()) - measureLevelDb(soft.getSamples())).toBeGreaterThan(
      9,
    );
  });

  test('is audible on a 1/16 step at 240 BPM', async () => {
    const sequence = buildSequence({ stepsHz: [262, null], stepLength: '1/16', tempoBpm: 240 });

    const { getSamples } = await renderCommands([[0, { type: 'startSequence', sequence }]], {
      seconds: 0.2,
      sound,
    });

    expect(measureLevelDb(getSamples(0.06, 0.13))).toBeGreaterThan(-30);
  });

  test('becomes silent after note-off', async () => {
    const commands = [
      [0, buildNoteOn(262)],
      [0.3, buildNoteOff()],
    ];

    const { getSamples } = await renderCommands(commands, { seconds: 3, sound });

    expect(measureLevelDb(getSamples(2.9))).toBeLessThan(-90);
  });

  test('does not beat on the partial that a just major third shares', async () => {
    const commands = [
      [0, buildNoteOn(200, 'root')],
      [0, buildNoteOn(250, 'third')],
    ];
    const { getSamples } = await renderCommands(commands, { seconds: 3, sound });

    // Equal temperament would beat 8 times a second; both notes repeat every 0.02 s.
    const amplitudes = [2.5, 2.54, 2.58, 2.62].map(
      (time) => measurePartial(getSamples(time, time + 0.06), SAMPLE_RATE_HZ, 1000).amplitude,
    );

    expect(Math.min(...amplitudes) / Math.max(...amplitudes)).toBeGreaterThan(0.85);
  });
});

test.each([110, 262, 880])(
  'the four sounds are within 3 dB of each other at %d Hz',
  async (frequencyHz) => {
    const levelsDb = [];
    for (const sound of SOUND_IDS) {
      const { getSamples } = await renderNote(sound, frequencyHz);
      levelsDb.push(measureLevelDb(getSamples(0, 0.6)));
    }

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(3);
  },
);

test('the pad becomes brighter while it is held', async () => {
  const { getSamples } = await renderNote('pad', 262);

  const earlyHz = measureCentroidHz(getSamples(0, 0.1), SAMPLE_RATE_HZ);
  const lateHz = measureCentroidHz(getSamples(1, 1.1), SAMPLE_RATE_HZ);

  expect(lateHz / earlyHz).toBeGreaterThan(1.2);
});

describe('jazz piano', () => {
  test('is brighter at a higher velocity', async () => {
    const soft = await renderNote('jazzPiano', 262, 40);
    const loud = await renderNote('jazzPiano', 262, 120);

    const softHz = measureCentroidHz(soft.getSamples(0, 0.2), SAMPLE_RATE_HZ);
    const loudHz = measureCentroidHz(loud.getSamples(0, 0.2), SAMPLE_RATE_HZ);

    expect(loudHz / softHz).toBeGreaterThan(1.3);
  });

  test('decays faster at a higher pitch', async () => {
    const [bassDecayDb, trebleDecayDb] = [
      await renderNote('jazzPiano', 110),
      await renderNote('jazzPiano', 1760),
    ].map(
      ({ getSamples }) => measureLevelDb(getSamples(0, 0.1)) - measureLevelDb(getSamples(1, 1.1)),
    );

    expect(trebleDecayDb - bassDecayDb).toBeGreaterThan(6);
  });

  test('starts with hammer noise between its harmonics', async () => {
    const { getSamples } = await renderNote('jazzPiano', 880);

    const attackDb = measurePartialDb(getSamples(-0.01, 0.03), 400);
    const sustainDb = measurePartialDb(getSamples(0.2, 0.24), 400);

    expect(attackDb - sustainDb).toBeGreaterThan(40);
  });
});
