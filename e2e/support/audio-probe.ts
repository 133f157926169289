import type { SynthCommand } from '@kleisma/core';
import type { StudioFields } from '@kleisma/core/test-support/builders';
import { detectNotes } from '@kleisma/synth/test-support/detect-notes';
import { DRY_FX } from '@kleisma/synth/test-support/dry-fx';
import { measureLevelDb } from '@kleisma/synth/test-support/levels';
import { measureCentroidHz, measureFrequencyHz } from '@kleisma/synth/test-support/spectrum';
import { expect, type Page } from '@playwright/test';

import { openApp } from './app';
import { getSynthBody, readTappedOutput, tapSynthFrames } from './audio-tap';

const SILENCE_DB = -70;

/** Settings under which each note is one clean partial, as `recordPitchesHz` requires. */
export const DRY_SINE_SETTINGS = { sound: 'sine', fx: DRY_FX } as const;

/** Taps the output of the real synth page. It must run before the page loads. */
async function installAudioProbe(page: Page) {
  await tapSynthFrames(page);
  const synthBody = getSynthBody(page);
  const readOutput = (startIndex: number) => readTappedOutput(synthBody, startIndex);

  function getContextState(): Promise<AudioContextState | undefined> {
    return synthBody.evaluate(() => window.audioTap.context?.state);
  }

  /** Returns the RMS level, in dBFS, of the last 0.1 s. */
  async function measureCurrentLevelDb() {
    if ((await getContextState()) !== 'running') return -Infinity;
    const { samples } = await readOutput(-10);
    return samples.length === 0 ? -Infinity : measureLevelDb(samples);
  }

  async function waitForSound() {
    await expect.poll(measureCurrentLevelDb, { intervals: [30] }).toBeGreaterThan(SILENCE_DB);
  }

  /** Waits for sound, then records the next `seconds` of it. */
  async function recordOutput(seconds: number) {
    await waitForSound();
    const startIndex = await synthBody.evaluate(() => window.audioTap.chunks.length);
    const getRecordedSeconds = async () => {
      const { samples, sampleRateHz } = await readOutput(startIndex);
      return samples.length / sampleRateHz;
    };
    await expect.poll(getRecordedSeconds).toBeGreaterThanOrEqual(seconds);
    const { samples, sampleRateHz } = await readOutput(startIndex);
    return { samples: samples.subarray(0, seconds * sampleRateHz), sampleRateHz };
  }

  async function listPitchesHz() {
    const { samples, sampleRateHz } = await readOutput(0);
    return detectNotes(samples, sampleRateHz).map((note) => note.frequencyHz);
  }

  /** Lists the commands that the current synth page has received, oldest first. */
  async function listCommands(type?: SynthCommand['type']): Promise<SynthCommand[]> {
    const texts = await synthBody.evaluate(() => window.audioTap.commands);
    return texts
      .map((text) => JSON.parse(text))
      .filter((command) => !type || command.type === type);
  }

  return {
    listCommands,
    getContextState,
    measureCurrentLevelDb,
    waitForSound,

    /** Live notes are dropped until the page has loaded and received the app's settings. */
    async waitUntilReady() {
      await expect.poll(() => listCommands('setMasterVolume')).not.toEqual([]);
    },

    async waitForSilence() {
      await expect.poll(measureCurrentLevelDb).toBeLessThan(SILENCE_DB);
    },

    /** Waits for sound and measures the next `seconds`. `frequencyHz` is its strongest partial. */
    async measureSound(seconds = 0.5) {
      const { samples, sampleRateHz } = await recordOutput(seconds);
      return {
        frequencyHz: measureFrequencyHz(samples, sampleRateHz),
        centroidHz: measureCentroidHz(samples, sampleRateHz),
        levelDb: measureLevelDb(samples),
      };
    },

    /** Waits for the first `noteCount` notes since the page loaded. Steps must last 0.3 s or more. */
    async recordPitchesHz(noteCount: number) {
      const countNotes = async () => (await listPitchesHz()).length;
      await expect.poll(countNotes, { timeout: 45_000 }).toBeGreaterThanOrEqual(noteCount);
      return (await listPitchesHz()).slice(0, noteCount);
    },
  };
}

/** Opens the app, and returns a probe of the synth's output once the synth is ready. */
export async function openAppWithProbe(page: Page, storedData?: StudioFields) {
  const probe = await installAudioProbe(page);
  await openApp(page, storedData);
  await probe.waitUntilReady();
  return probe;
}
