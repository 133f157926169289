export * from './midi-export-error';
export { MIDI_LAYOUTS, type MidiExportOptions, type MidiLayout } from './midi-layouts';
export * from './write-midi-file';
