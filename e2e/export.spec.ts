import { buildPattern } from '@kleisma/core/test-support/builders';
import { readMidiNotes } from '@kleisma/core/test-support/read-midi';
import { detectNotes } from '@kleisma/synth/test-support/detect-notes';
import { DRY_FX } from '@kleisma/synth/test-support/dry-fx';
import { measureLevelDb } from '@kleisma/synth/test-support/levels';
import type { Page } from '@playwright/test';

import { getButton, getControl, openApp } from './support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from './support/audio-probe';
import {
  downloadExport,
  increaseRepeats,
  LONG_PATTERN_DATA,
  openExportSheet,
  selectExportOption,
} from './support/export';
import { expect, test } from './support/test';

const SAMPLE_RATE_HZ = 44_100;

/** In 24-TET, degree N is 50·N cents. An eighth note at the default 100 BPM lasts 0.3 s. */
const MELODY_DATA = {
  patterns: [
    buildPattern({
      name: 'Melody',
      notes: [0, null, 7, { degree: 1, octave: 1 }],
      stepCount: 4,
      stepLength: '1/8',
      mode: 'pingpong',
    }),
  ],
  settings: { ...DRY_SINE_SETTINGS, activeScaleId: '24-tet-chromatic', rootHz: 440 },
};

async function openWavForm(page: Page, storedData) {
  await openAppWithProbe(page, storedData);
  await openExportSheet(page);
  await selectExportOption(page, 'WAV');
}

/** Exports the WAV and returns its channels as Chromium's own decoder reads them. */
async function exportWavChannels(page: Page) {
  const { content } = await downloadExport(page);
  return page.evaluate(
    async ({ bytes, sampleRateHz }) => {
      const buffer = await new OfflineAudioContext(1, 1, sampleRateHz).decodeAudioData(
        bytes.buffer,
      );
      return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      );
    },
    { bytes: new Uint8Array(content), sampleRateHz: SAMPLE_RATE_HZ },
  );
}

test('the MIDI file has the typed name and the chosen layout and repeats', async ({ page }) => {
  await openApp(page, MELODY_DATA);
  await openExportSheet(page);
  await getControl(page, 'textbox', 'File name').fill('../Take 🎹 2.mid');
  await selectExportOption(page, 'Scale steps');
  await increaseRepeats(page, 1);

  const { fileName, content } = await downloadExport(page);

  expect(fileName).toBe('Take 2.mid');
  expect(readMidiNotes(content).map((note) => note.noteNumber)).toEqual([
    60, 67, 85, 67, 60, 67, 85, 67,
  ]);
});

test('the pitch and timing measured in a WAV match its pattern', async ({ page }) => {
  await openWavForm(page, MELODY_DATA);
  await increaseRepeats(page, 1);

  const [leftSamples] = await exportWavChannels(page);

  const notes = detectNotes(leftSamples, SAMPLE_RATE_HZ);
  const expectedCents = [0, 350, 1250, 350, 0, 350, 1250, 350];
  const expectedStartsSeconds = [0, 0.6, 0.9, 1.2, 1.8, 2.4, 2.7, 3];
  expect(notes).toHaveLength(expectedCents.length);
  for (const [noteIndex, { frequencyHz, startSeconds }] of notes.entries()) {
    expect(1200 * Math.log2(frequencyHz / 440)).toBeCloseTo(expectedCents[noteIndex], 1);
    expect(startSeconds).toBeCloseTo(expectedStartsSeconds[noteIndex], 2);
  }
});

test('a WAV has a stereo reverb tail after the last step', async ({ page }) => {
  const fx = { ...DRY_FX, reverbMix: 0.6, reverbSize: 0.8 };
  await openWavForm(page, { ...MELODY_DATA, settings: { ...MELODY_DATA.settings, fx } });

  const channels = await exportWavChannels(page);

  const [leftTail, rightTail] = channels.map((samples) => samples.subarray(1.8 * SAMPLE_RATE_HZ));
  const sideTail = leftTail.map((sample, index) => sample - rightTail[index]);
  expect(measureLevelDb(sideTail.subarray(0, SAMPLE_RATE_HZ / 2))).toBeGreaterThan(-60);
  expect(measureLevelDb(leftTail.subarray(-SAMPLE_RATE_HZ / 100))).toBeLessThan(-80);
});

test('an export works after a cancelled render', async ({ page }) => {
  await openWavForm(page, LONG_PATTERN_DATA);
  await increaseRepeats(page, 2);
  await getButton(page, 'Export').tap();

  await getButton(page, 'Cancel').tap();
  await selectExportOption(page, 'MIDI');

  expect((await downloadExport(page)).fileName).toBe('Slow alap.mid');
});
