import { CHANNEL_EVENT_TYPES, type MidiTrack } from './midi-encoding';
import {
  BEND_RANGE_SEMITONES,
  MPE_MASTER_CHANNEL_INDEX,
  NOTE_CHANNEL_INDICES,
} from './midi-layouts';

const CONTROLLERS = { dataEntryMsb: 6, dataEntryLsb: 38, rpnLsb: 100, rpnMsb: 101 };
const RPN_NUMBERS = { bendRange: 0, mpeConfiguration: 6 };
const NULL_RPN_BYTE = 0x7f;

interface RegisteredParameter {
  rpnNumber: number;
  valueMsb: number;
  valueLsb?: number;
}

/** Selects and sets a parameter, then deselects it so that later data entry cannot change it. */
function appendRegisteredParameter(
  track: MidiTrack,
  tick: number,
  channelIndex: number,
  { rpnNumber, valueMsb, valueLsb }: RegisteredParameter,
): void {
  const status = CHANNEL_EVENT_TYPES.controlChange + channelIndex;
  track.appendChannelEvent(tick, status, CONTROLLERS.rpnMsb, 0);
  track.appendChannelEvent(tick, status, CONTROLLERS.rpnLsb, rpnNumber);
  track.appendChannelEvent(tick, status, CONTROLLERS.dataEntryMsb, valueMsb);
  if (valueLsb !== undefined) {
    track.appendChannelEvent(tick, status, CONTROLLERS.dataEntryLsb, valueLsb);
  }
  track.appendChannelEvent(tick, status, CONTROLLERS.rpnMsb, NULL_RPN_BYTE);
  track.appendChannelEvent(tick, status, CONTROLLERS.rpnLsb, NULL_RPN_BYTE);
}

export function appendStandardBendRange(
  track: MidiTrack,
  tick: number,
  channelIndex: number,
): void {
  appendRegisteredParameter(track, tick, channelIndex, {
    rpnNumber: RPN_NUMBERS.bendRange,
    valueMsb: BEND_RANGE_SEMITONES.standard,
    valueLsb: 0,
  });
}

/**
 * Declares the lower MPE zone and the bend range of each member channel. The range has no LSB,
 * which some instruments would read as part of a 14-bit semitone count.
 */
export function appendMpeConfiguration(track: MidiTrack): void {
  appendRegisteredParameter(track, 0, MPE_MASTER_CHANNEL_INDEX, {
    rpnNumber: RPN_NUMBERS.mpeConfiguration,
    valueMsb: NOTE_CHANNEL_INDICES.mpe.length,
  });
  for (const channelIndex of NOTE_CHANNEL_INDICES.mpe) {
    appendRegisteredParameter(track, 0, channelIndex, {
      rpnNumber: RPN_NUMBERS.bendRange,
      valueMsb: BEND_RANGE_SEMITONES.mpe,
    });
  }
}
