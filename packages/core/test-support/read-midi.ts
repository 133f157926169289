import { parseMidi, type MidiEvent } from 'midi-file';

export type TimedEvent = MidiEvent & { tick: number; trackIndex: number };

export interface ParsedNote {
  trackIndex: number;
  /** From 1 to 16. */
  channelNumber: number;
  noteNumber: number;
  velocity: number;
  bendValue: number;
  /** The fractional note that sounds, given the channel's bend and bend range. */
  midiPitch: number;
  startTick: number;
  /** `null` if the note is never released. */
  endTick: number | null;
}

/** Parses `bytes` with the third-party `midi-file` and merges the tracks in tick order. */
export function readMidiEvents(bytes: Uint8Array): TimedEvent[] {
  return parseMidi(bytes)
    .tracks.flatMap((events, trackIndex) => {
      let tick = 0;
      return events.map((event) => ({ ...event, trackIndex, tick: (tick += event.deltaTime) }));
    })
    .sort((first, second) => first.tick - second.tick);
}

/** Returns the notes that a 16-channel instrument would play. It assumes no default bend range. */
export function readMidiNotes(bytes: Uint8Array): ParsedNote[] {
  const channels = Array.from({ length: 16 }, () => ({
    rpnMsb: 127,
    rpnLsb: 127,
    bendRangeSemitones: 0,
    signedBend: 0,
    soundingNotes: new Map<number, ParsedNote>(),
  }));
  const notes: ParsedNote[] = [];

  for (const event of readMidiEvents(bytes)) {
    if (!('channel' in event)) continue;
    const channel = channels[event.channel];
    if (event.type === 'controller') {
      if (event.controllerType === 101) channel.rpnMsb = event.value;
      if (event.controllerType === 100) channel.rpnLsb = event.value;
      const isBendRangeSelected = channel.rpnMsb === 0 && channel.rpnLsb === 0;
      if (event.controllerType === 6 && isBendRangeSelected)
        channel.bendRangeSemitones = event.value;
    } else if (event.type === 'pitchBend') {
      channel.signedBend = event.value;
    } else if (event.type === 'noteOn') {
      const note = {
        trackIndex: event.trackIndex,
        channelNumber: event.channel + 1,
        noteNumber: event.noteNumber,
        velocity: event.velocity,
        bendValue: channel.signedBend + 8192,
        midiPitch: event.noteNumber + (channel.signedBend / 8192) * channel.bendRangeSemitones,
        startTick: event.tick,
        endTick: null,
      };
      notes.push(note);
      channel.soundingNotes.set(event.noteNumber, note);
    } else if (event.type === 'noteOff') {
      channel.soundingNotes.get(event.noteNumber)!.endTick = event.tick;
      channel.soundingNotes.delete(event.noteNumber);
    }
  }
  return notes;
}
