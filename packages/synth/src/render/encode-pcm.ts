const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Interleaves `channels`, whose samples are within [-1, 1], as signed 16-bit little-endian PCM. */
export function encodePcm(channels: readonly Float32Array[]): Uint8Array {
  const bytesPerFrame = channels.length * BYTES_PER_SAMPLE;
  const view = new DataView(new ArrayBuffer(channels[0].length * bytesPerFrame));
  channels.forEach((samples, channelIndex) => {
    samples.forEach((sample, frameIndex) => {
      const byteOffset = frameIndex * bytesPerFrame + channelIndex * BYTES_PER_SAMPLE;
      view.setInt16(byteOffset, Math.round(sample * MAX_SAMPLE_VALUE), true);
    });
  });
  return new Uint8Array(view.buffer);
}
