export * from './midi-export-error';
export {
  MIDI_LAYOUTS,
  ROOT_MIDI_NOTE,
  type MidiExportOptions,
  type MidiLayout,
} from './midi-layouts';
export * from './write-midi-file';
