import type { SynthCommand } from '@kleisma/core';
import { detectNotes } from '@kleisma/synth/test-support/detect-notes';
import { DRY_FX } from '@kleisma/synth/test-support/dry-fx';
import { measureLevelDb } from '@kleisma/synth/test-support/levels';
import { measureCentroidHz, measureFrequencyHz } from '@kleisma/synth/test-support/spectrum';
import { expect, type Page } from '@playwright/test';

const SILENCE_DB = -70;

/** Settings under which each note is one clean partial, as `recordPitchesHz` requires. */
export const DRY_SINE_SETTINGS = { sound: 'sine', fx: DRY_FX } as const;

/** Runs in the synth frame before its script. It records the commands and the output, in mono. */
function tapSynthFrame() {
  if (window === window.top) return;
  const tap = { commands: [], chunks: [], context: null, recorderNode: null };
  window.audioTap = tap;
  window.addEventListener('message', (event) => tap.commands.push(event.data));

  const connectNode = AudioNode.prototype.connect;
  AudioNode.prototype.connect = function (target, ...args) {
    const isOutput = target instanceof AudioDestinationNode && this.context instanceof AudioContext;
    if (isOutput && tap.context !== this.context) {
      tap.context = this.context;
      tap.recorderNode = new MediaStreamAudioDestinationNode(tap.context, { channelCount: 1 });
      const [track] = tap.recorderNode.stream.getAudioTracks();
      const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 10_000 });
      void (async () => {
        for await (const audioData of readable) {
          const chunk = new Float32Array(audioData.numberOfFrames);
          audioData.copyTo(chunk, { planeIndex: 0 });
          audioData.close();
          tap.chunks.push(chunk);
        }
      })();
    }
    if (isOutput) connectNode.call(this, tap.recorderNode);
    return connectNode.call(this, target, ...args);
  };
}

/** Taps the output of the real synth page. Call it before `openApp`. */
export async function installAudioProbe(page: Page) {
  await page.addInitScript(tapSynthFrame);
  const synthBody = page.frameLocator('iframe[name="synth"]').locator('body');

  /** Returns the output from chunk `startIndex` on. Nothing is recorded while the synth is idle. */
  async function readOutput(startIndex: number) {
    const { chunksBase64, sampleRateHz } = await synthBody.evaluate(
      (_, index) => ({
        chunksBase64: window.audioTap.chunks
          .slice(index)
          .map((chunk) => new Uint8Array(chunk.buffer).toBase64()),
        sampleRateHz: window.audioTap.context.sampleRate,
      }),
      startIndex,
    );
    const bytes = Buffer.concat(chunksBase64.map((text) => Buffer.from(text, 'base64')));
    return { samples: new Float32Array(new Uint8Array(bytes).buffer), sampleRateHz };
  }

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
