import { getSettlingSeconds } from '../automation';
import { getBrightness, getDecayScale, getHammerPlaybackRate, type Note } from './note-response';
import type { Sound, SoundLayer } from './sounds';
import type { Waveforms } from './waveforms';

export interface VoiceOptions {
  waveforms: Waveforms;
  sound: Sound;
  note: Note;
  startTime: number;
}

interface LayerSource {
  oscillator: OscillatorNode;
  /** When the layer has decayed to silence; `Infinity` if it sustains. */
  decayEndTime: number;
}

export function startLayer(
  destination: AudioNode,
  layer: SoundLayer,
  { waveforms, sound, note, startTime }: VoiceOptions,
): LayerSource {
  const { context } = destination;
  const { envelope, pan } = layer;
  const oscillator = new OscillatorNode(context, {
    type: 'custom',
    periodicWave: waveforms.periodicWaves.get(layer),
    frequency: note.frequencyHz,
  });
  let output: AudioNode = oscillator;
  let decayEndTime = Infinity;

  if (envelope) {
    const isDecay = envelope.shape === 'decay';
    const peakGain = getBrightness(note) ** envelope.brightnessExponent;
    const seconds = envelope.timeConstantSeconds * (sound.isStruck ? getDecayScale(note) : 1);
    const amplifier = new GainNode(context, { gain: isDecay ? peakGain : 0 });
    amplifier.gain.setTargetAtTime(isDecay ? 0 : peakGain, startTime, seconds);
    output = output.connect(amplifier);
    if (isDecay) decayEndTime = startTime + getSettlingSeconds(seconds);
  }
  if (pan) output = output.connect(new StereoPannerNode(context, { pan }));

  output.connect(destination);
  oscillator.start(startTime);
  return { oscillator, decayEndTime };
}

export function startHammer(
  destination: AudioNode,
  { waveforms, note, startTime }: VoiceOptions,
): void {
  const source = new AudioBufferSourceNode(destination.context, {
    buffer: waveforms.hammerBuffer,
    playbackRate: getHammerPlaybackRate(note),
  });
  source.connect(destination);
  source.start(startTime);
}
