import type { RenderedAudio } from '../../audio/audio-engine';
import { concatenateBytes, encodeLittleEndian, encodeText } from '../bytes';

const PCM_FORMAT_TAG = 1;
const BITS_PER_SAMPLE = 16;

function encodeChunkHeader(type: string, dataByteCount: number): Uint8Array {
  return concatenateBytes([encodeText(type), encodeLittleEndian(dataByteCount, 4)]);
}

function encodeFormatChunk({ sampleRateHz, channelCount }: RenderedAudio): Uint8Array {
  const bytesPerFrame = (channelCount * BITS_PER_SAMPLE) / 8;
  const data = concatenateBytes([
    encodeLittleEndian(PCM_FORMAT_TAG, 2),
    encodeLittleEndian(channelCount, 2),
    encodeLittleEndian(sampleRateHz, 4),
    encodeLittleEndian(sampleRateHz * bytesPerFrame, 4),
    encodeLittleEndian(bytesPerFrame, 2),
    encodeLittleEndian(BITS_PER_SAMPLE, 2),
  ]);
  return concatenateBytes([encodeChunkHeader('fmt ', data.length), data]);
}

/** Wraps `audio` in a 16-bit PCM WAV container, copying its samples once. */
export function writeWavFile(audio: RenderedAudio): Uint8Array {
  const pcmByteCount = audio.pcmChunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
  const waveHeader = concatenateBytes([
    encodeText('WAVE'),
    encodeFormatChunk(audio),
    encodeChunkHeader('data', pcmByteCount),
  ]);
  const riffHeader = encodeChunkHeader('RIFF', waveHeader.length + pcmByteCount);
  return concatenateBytes([riffHeader, waveHeader, ...audio.pcmChunks]);
}
