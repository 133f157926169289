import type { RenderCommand, RenderMessage, RenderRequest } from '@kleisma/core';
import { fromByteArray } from 'base64-js';

import { encodePcm } from './encode-pcm';
import { renderSequence } from './render-sequence';

/** 128 KiB of PCM, which the app decodes without a noticeable pause. */
const CHUNK_FRAME_COUNT = 32_768;
/** The share of the progress that rendering takes. The transfer takes the rest. */
const RENDER_PROGRESS_SHARE = 0.7;
const MIN_PROGRESS_INCREMENT = 0.01;

interface RenderJob {
  renderId: number;
  abortController: AbortController;
  /** Empty until rendering has finished. */
  channels: Float32Array[];
  sentFrameCount: number;
  reportedFraction: number;
}

/**
 * Returns the handler of render commands. The app requests one chunk at a time, so that its thread
 * is never flooded and Cancel stays responsive.
 */
export function createRenderServer(
  sendMessage: (message: RenderMessage) => void,
): (command: RenderCommand) => void {
  const jobs = new Map<number, RenderJob>();

  function reportProgress(job: RenderJob, fraction: number): void {
    if (fraction - job.reportedFraction < MIN_PROGRESS_INCREMENT) return;
    job.reportedFraction = fraction;
    sendMessage({ type: 'renderProgress', renderId: job.renderId, fraction });
  }

  function sendNextChunk(job: RenderJob): void {
    const { renderId, channels, sentFrameCount: startFrame } = job;
    const frameCount = channels[0].length;
    const endFrame = Math.min(frameCount, startFrame + CHUNK_FRAME_COUNT);
    const pcm = encodePcm(channels.map((samples) => samples.subarray(startFrame, endFrame)));
    const isLast = endFrame === frameCount;
    job.sentFrameCount = endFrame;
    if (isLast) jobs.delete(renderId);
    reportProgress(
      job,
      RENDER_PROGRESS_SHARE + ((1 - RENDER_PROGRESS_SHARE) * endFrame) / frameCount,
    );
    sendMessage({ type: 'renderChunk', renderId, pcmBase64: fromByteArray(pcm), isLast });
  }

  async function startJob(renderId: number, request: RenderRequest): Promise<void> {
    const abortController = new AbortController();
    const { signal } = abortController;
    const job: RenderJob = {
      renderId,
      abortController,
      channels: [],
      sentFrameCount: 0,
      reportedFraction: 0,
    };
    jobs.set(renderId, job);
    try {
      job.channels = await renderSequence(request, {
        signal,
        onProgress: (fraction) => reportProgress(job, RENDER_PROGRESS_SHARE * fraction),
      });
      if (!signal.aborted) sendNextChunk(job);
    } catch (error) {
      jobs.delete(renderId);
      sendMessage({ type: 'renderError', renderId, description: String(error) });
    }
  }

  return (command) => {
    const job = jobs.get(command.renderId);
    if (command.type === 'startRender') {
      void startJob(command.renderId, command.request);
    } else if (command.type === 'cancelRender') {
      job?.abortController.abort();
      jobs.delete(command.renderId);
    } else if (job && job.channels.length > 0) {
      sendNextChunk(job);
    }
  };
}
