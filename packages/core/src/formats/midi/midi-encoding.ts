import { concatenateBytes, encodeBigEndian, encodeText } from '../bytes';

export const TICKS_PER_BEAT = 480;

export const CHANNEL_EVENT_TYPES = {
  noteOff: 0x80,
  noteOn: 0x90,
  controlChange: 0xb0,
  pitchBend: 0xe0,
} as const;

export const META_EVENT_TYPES = {
  trackName: 0x03,
  endOfTrack: 0x2f,
  tempo: 0x51,
  timeSignature: 0x58,
} as const;

const META_EVENT_STATUS = 0xff;
const MULTI_TRACK_FORMAT = 1;

/** The encoded events of one track. Events must be appended in tick order. */
export class MidiTrack {
  readonly bytes: number[] = [];
  private lastTick = 0;

  constructor(name: string) {
    this.appendMetaEvent(0, META_EVENT_TYPES.trackName, Array.from(encodeText(name)));
  }

  /** `status` is one of `CHANNEL_EVENT_TYPES` plus the channel index. */
  appendChannelEvent(tick: number, status: number, firstByte: number, secondByte: number): void {
    this.appendDeltaTime(tick);
    this.bytes.push(status, firstByte, secondByte);
  }

  appendMetaEvent(tick: number, type: number, data: readonly number[]): void {
    this.appendDeltaTime(tick);
    this.bytes.push(META_EVENT_STATUS, type);
    this.appendVariableLengthQuantity(data.length);
    this.bytes.push(...data);
  }

  private appendDeltaTime(tick: number): void {
    this.appendVariableLengthQuantity(tick - this.lastTick);
    this.lastTick = tick;
  }

  /** Seven bits a byte, most significant first. Every byte but the last has its top bit set. */
  private appendVariableLengthQuantity(value: number): void {
    for (let shift = 21; shift > 0; shift -= 7) {
      if (value >= 1 << shift) this.bytes.push(0x80 | ((value >> shift) & 0x7f));
    }
    this.bytes.push(value & 0x7f);
  }
}

function encodeChunk(type: string, data: readonly number[]): Uint8Array {
  return concatenateBytes([encodeText(type), encodeBigEndian(data.length, 4), data]);
}

/** Encodes a format 1 Standard MIDI File. Each of `tracks` must have its end-of-track event. */
export function encodeMidiFile(tracks: readonly MidiTrack[]): Uint8Array {
  const headerFields = [MULTI_TRACK_FORMAT, tracks.length, TICKS_PER_BEAT];
  const headerData = headerFields.flatMap((field) => encodeBigEndian(field, 2));
  return concatenateBytes([
    encodeChunk('MThd', headerData),
    ...tracks.map((track) => encodeChunk('MTrk', track.bytes)),
  ]);
}
