import { listIndices } from '../../common/numbers';
import type { SequenceLayer } from '../../patterns/sequence';

export const MIDI_LAYOUTS = ['standard', 'mpe', 'scaleSteps'] as const;

export type MidiLayout = (typeof MIDI_LAYOUTS)[number];

export interface MidiExportOptions {
  repeatCount: number;
  midiLayout: MidiLayout;
}

export const MIDI_NOTE_RANGE = { min: 0, max: 127 } as const;

/** The key of the root in the scale steps layout and in exported tuning files. */
export const ROOT_MIDI_NOTE = 60;

export const BEND_RANGE_SEMITONES = { standard: 2, mpe: 48 } as const;

// Channels are zero-based here, as in the file: index 9 is channel 10.
const CHANNEL_INDICES = listIndices(16);
const PERCUSSION_CHANNEL_INDEX = 9;
export const MPE_MASTER_CHANNEL_INDEX = 0;

/** The channels that notes rotate through, in the layouts that bend each note. */
export const NOTE_CHANNEL_INDICES = {
  standard: CHANNEL_INDICES.filter((index) => index !== PERCUSSION_CHANNEL_INDEX),
  mpe: CHANNEL_INDICES.filter((index) => index !== MPE_MASTER_CHANNEL_INDEX),
} as const;

/**
 * Returns the channel of the export's note `noteIndex`. Every note ends within its step, so the
 * rotation reaches a sounding channel only if one step has more notes than there are channels.
 */
export function getChannelIndex(
  midiLayout: MidiLayout,
  layer: SequenceLayer,
  noteIndex: number,
): number {
  if (midiLayout === 'scaleSteps') return layer === 'steps' ? 0 : 1;
  const channelIndices = NOTE_CHANNEL_INDICES[midiLayout];
  return channelIndices[noteIndex % channelIndices.length];
}
