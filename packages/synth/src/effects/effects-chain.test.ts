import { FX_RANGES, listIndices, SOUND_IDS } from '@kleisma/core';

import { buildNoteOff, buildNoteOn, buildSequence } from '../../test-support/builders';
import { DRY_FX } from '../../test-support/dry-fx';
import { measureClickDb, measureLevelDb, measurePeakDb } from '../../test-support/levels';
import {
  PRE_ROLL_SECONDS,
  renderCommands,
  SAMPLE_RATE_HZ,
} from '../../test-support/render-commands';
import { measureFrequencyHz, measurePartial } from '../../test-support/spectrum';

const HELD_NOTE = [[0, buildNoteOn(440)]];
const SHORT_NOTE = [...HELD_NOTE, [0.1, buildNoteOff()]];

async function measureHeldNoteDb(fx) {
  const { getSamples } = await renderCommands([[0, buildNoteOn(440, 'key', 20)]], {
    seconds: 0.5,
    fx,
  });
  return measureLevelDb(getSamples(0.3));
}

/** Drags a pad to its opposite corner and back in one second, at 60 updates a second. */
function dragPad(fieldNames) {
  return listIndices(61).map((index) => {
    const fraction = Math.abs(1 - index / 30);
    const fx = { ...DRY_FX };
    for (const name of fieldNames) {
      const { min, max } = FX_RANGES[name];
      fx[name] = min > 0 ? min * (max / min) ** fraction : max * fraction;
    }
    return [0.2 + index / 60, { type: 'setFx', fx }];
  });
}

describe('filter', () => {
  test('attenuates 24 dB two octaves above the cutoff', async () => {
    const gainDb = (await measureHeldNoteDb({ cutoffHz: 110 })) - (await measureHeldNoteDb({}));

    expect(gainDb).toBeCloseTo(-24, 0);
  });

  test('also darkens the echoes and the reverb tail that are already sounding', async () => {
    const fx = { ...DRY_FX, reverbSize: 1, reverbMix: 0.5, delayFeedback: 0.8 };
    const commands = [...SHORT_NOTE, [0.6, { type: 'setFx', fx: { ...fx, cutoffHz: 80 } }]];

    const { getSamples } = await renderCommands(commands, { seconds: 1, fx });

    expect(measureLevelDb(getSamples(0.3, 0.6)) - measureLevelDb(getSamples(0.7))).toBeGreaterThan(
      25,
    );
  });

  test('boosts the cutoff frequency by 18 dB at full resonance', async () => {
    const gainDb =
      (await measureHeldNoteDb({ cutoffHz: 440, resonance: 1 })) - (await measureHeldNoteDb({}));

    expect(gainDb).toBeCloseTo(18, 0);
  });
});

describe('reverb', () => {
  test('a larger size leaves a longer tail', async () => {
    const tailLevelsDb = [];
    for (const reverbSize of [0, 0.5, 1]) {
      const fx = { reverbSize, reverbMix: 0.5 };
      const { getSamples } = await renderCommands(SHORT_NOTE, { seconds: 2, fx });
      tailLevelsDb.push(measureLevelDb(getSamples(1.3)));
    }

    const [roomDb, hallDb, cathedralDb] = tailLevelsDb;
    expect(hallDb - roomDb).toBeGreaterThan(15);
    expect(cathedralDb - hallDb).toBeGreaterThan(15);
  });

  test('the tail differs between the channels', async () => {
    const { getSamples } = await renderCommands(SHORT_NOTE, { seconds: 1, fx: { reverbMix: 0.5 } });

    const [left, right] = [getSamples(0.3, 1, 0), getSamples(0.3, 1, 1)];
    const difference = left.map((sample, index) => sample - right[index]);

    expect(measureLevelDb(difference)).toBeGreaterThan(measureLevelDb(left) - 3);
  });

  test('the late tail of a room continues after its input is disconnected', async () => {
    const fx = { reverbSize: 0.5, reverbMix: 0.5 };
    const commands = [...SHORT_NOTE, [0.3, { type: 'setFx', fx: DRY_FX }]];

    const connected = await renderCommands(SHORT_NOTE, { seconds: 2, fx });
    const disconnected = await renderCommands(commands, { seconds: 2, fx });

    const expectedDb = measureLevelDb(connected.getSamples(1.5));
    expect(expectedDb).toBeGreaterThan(-90);
    expect(measureLevelDb(disconnected.getSamples(1.5))).toBeCloseTo(expectedDb, 0);
  });

  test('a note after a long silence has the same late tail as the first', async () => {
    const commands = [...SHORT_NOTE, [4, buildNoteOn(440)], [4.1, buildNoteOff()]];
    const fx = { reverbSize: 0.5, reverbMix: 0.5 };

    const { getSamples } = await renderCommands(commands, { seconds: 6, fx });

    const gainDb = measureLevelDb(getSamples(5.5, 6)) - measureLevelDb(getSamples(1.5, 2));
    expect(gainDb).toBeCloseTo(0, 0);
  });
});

describe('delay', () => {
  const fx = { delayMs: 400, delayFeedback: 0.5 };

  test('the first echo starts after the delay time', async () => {
    const { getSamples } = await renderCommands(SHORT_NOTE, { seconds: 0.5, fx });

    expect(measureLevelDb(getSamples(0.35, 0.398))).toBeLessThan(-90);
    expect(measureLevelDb(getSamples(0.402, 0.41))).toBeGreaterThan(-30);
  });

  test('each echo is lower than the previous one by the feedback gain', async () => {
    const { getSamples } = await renderCommands(SHORT_NOTE, { seconds: 1.2, fx });

    const gainDb = measureLevelDb(getSamples(0.8, 1.2)) - measureLevelDb(getSamples(0.4, 0.8));

    expect(gainDb).toBeCloseTo(-6, 0);
  });

  test('zero feedback is dry', async () => {
    const { getSamples } = await renderCommands(SHORT_NOTE, {
      seconds: 0.6,
      fx: { ...fx, delayFeedback: 0 },
    });

    expect(measureLevelDb(getSamples(0.35))).toBeLessThan(-90);
  });

  test('a change of time does not bend the pitch of an echo', async () => {
    const commands = [
      ...HELD_NOTE,
      [0.6, buildNoteOff()],
      [1.1, { type: 'setFx', fx: { ...DRY_FX, ...fx, delayMs: 900 } }],
    ];

    const { getSamples } = await renderCommands(commands, {
      seconds: 1.3,
      fx: { ...fx, delayMs: 1000 },
    });

    expect(measureFrequencyHz(getSamples(1.1, 1.2), SAMPLE_RATE_HZ)).toBeCloseTo(440, 1);
  });
});

test.each([
  ['filter', ['cutoffHz', 'resonance']],
  ['reverb', ['reverbSize', 'reverbMix']],
  ['delay', ['delayMs', 'delayFeedback']],
])('dragging the %s pad does not click', async (_, fieldNames) => {
  const { getSamples } = await renderCommands([...HELD_NOTE, ...dragPad(fieldNames)], {
    seconds: 1.5,
  });

  expect(measureClickDb(getSamples(), SAMPLE_RATE_HZ)).toBeLessThan(-60);
});

describe('limiter', () => {
  test.each(SOUND_IDS)(
    'holds 24 %s notes with full resonance and feedback to -1 dBFS',
    async (sound) => {
      const columnsHz = [listIndices(24).map((index) => 262 * 2 ** (index / 24))];
      const commands = [[0, { type: 'startSequence', sequence: buildSequence({ columnsHz }) }]];
      const fx = { cutoffHz: 370, resonance: 1, reverbMix: 0.5, delayMs: 20, delayFeedback: 0.9 };

      const { getSamples } = await renderCommands(commands, { seconds: 2, sound, fx });

      const peakDb = Math.max(
        measurePeakDb(getSamples(0, 2, 0)),
        measurePeakDb(getSamples(0, 2, 1)),
      );
      expect(peakDb).toBeLessThanOrEqual(-1);
      expect(peakDb).toBeGreaterThan(-9);
    },
  );

  test('does not fade in the first note of a new context', async () => {
    const startTime = -PRE_ROLL_SECONDS;
    const { getSamples } = await renderCommands([[startTime, buildNoteOn(440)]], { seconds: 0.1 });

    const attackDb = measurePeakDb(getSamples(startTime, startTime + 0.015));

    expect(measurePeakDb(getSamples(0)) - attackDb).toBeLessThan(2);
  });

  test('leaves one sine at full velocity undistorted', async () => {
    const { getSamples } = await renderCommands([[0, buildNoteOn(440, 'key', 127)]], {
      seconds: 1,
    });

    expect(measurePartial(getSamples(0.3), SAMPLE_RATE_HZ, 1320).amplitude).toBeLessThan(1e-5);
  });
});
