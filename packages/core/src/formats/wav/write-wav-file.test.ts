import { writeWavFile } from './write-wav-file';

const file = Buffer.from(
  writeWavFile({
    sampleRateHz: 48_000,
    channelCount: 2,
    pcmChunks: [Uint8Array.of(1, 2, 3, 4), Uint8Array.of(5, 6, 7, 8)],
  }),
);

test('the RIFF size covers the rest of the file', () => {
  expect(file.toString('ascii', 0, 4)).toBe('RIFF');
  expect(file.readUInt32LE(4)).toBe(file.length - 8);
});

test('the format chunk describes 16-bit stereo PCM', () => {
  expect(file.toString('ascii', 8, 16)).toBe('WAVEfmt ');
  expect({
    chunkSize: file.readUInt32LE(16),
    formatTag: file.readUInt16LE(20),
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bytesPerFrame: file.readUInt16LE(32),
    bitsPerSample: file.readUInt16LE(34),
  }).toEqual({
    chunkSize: 16,
    formatTag: 1,
    channelCount: 2,
    sampleRateHz: 48_000,
    bytesPerSecond: 192_000,
    bytesPerFrame: 4,
    bitsPerSample: 16,
  });
});

test('the data chunk holds the PCM chunks in order', () => {
  expect(file.toString('ascii', 36, 40)).toBe('data');
  expect(file.readUInt32LE(40)).toBe(8);
  expect([...file.subarray(44)]).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
