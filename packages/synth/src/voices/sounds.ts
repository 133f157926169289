import type { SoundId } from '@kleisma/core';

/** One oscillator at the note's frequency. Its partials are exact harmonics, so nothing beats. */
export interface SoundLayer {
  /** The amplitude of each harmonic, starting with the fundamental. */
  harmonics: readonly number[];
  /** Without an envelope, the layer has a constant level. */
  envelope?: LayerEnvelope;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

export interface LayerEnvelope {
  /** `decay` falls from the peak to silence; `swell` rises from silence to the peak. */
  shape: 'decay' | 'swell';
  timeConstantSeconds: number;
  /** The peak is the note's brightness raised to this power. */
  brightnessExponent: number;
}

export interface Sound {
  /** The gain at velocity 127, chosen so that all sounds are equally loud. */
  gain: number;
  /** Attack and release are exponential; these are their time constants. */
  attackSeconds: number;
  releaseSeconds: number;
  /** A struck sound starts with a hammer transient and decays faster at higher pitches. */
  isStruck: boolean;
  /** The first layer carries the fundamental. */
  layers: readonly SoundLayer[];
}

const SINE: Sound = {
  gain: 0.32,
  attackSeconds: 0.003,
  releaseSeconds: 0.02,
  isStruck: false,
  layers: [{ harmonics: [1] }],
};

/** Drawbars 8′ to 1′. The 16′ and 5⅓′ drawbars are omitted: they lower the pitch by an octave. */
const ORGAN_DRAWBARS: SoundLayer = { harmonics: [1, 0.7, 0.55, 0.32, 0.1, 0.16, 0, 0.14] };
const ORGAN_PERCUSSION: SoundLayer = {
  harmonics: [0, 0, 0.4],
  envelope: { shape: 'decay', timeConstantSeconds: 0.14, brightnessExponent: 1 },
};
const ORGAN_KEY_CLICK: SoundLayer = {
  harmonics: [0, 0, 0, 0, 0.2, 0, 0.25, 0, 0.25, 0.2, 0.2, 0.15, 0.15, 0.1, 0.1, 0.1],
  envelope: { shape: 'decay', timeConstantSeconds: 0.005, brightnessExponent: 1 },
};

const ORGAN: Sound = {
  gain: 0.21,
  attackSeconds: 0.002,
  releaseSeconds: 0.016,
  isStruck: false,
  layers: [ORGAN_DRAWBARS, ORGAN_PERCUSSION, ORGAN_KEY_CLICK],
};

// The even and odd overtones swell at different rates on opposite sides, which gives the pad
// movement and width without detuning.
const PAD_BODY: SoundLayer = { harmonics: [1, 0.3, 0.14, 0.05, 0.02] };
const PAD_EVEN_OVERTONES: SoundLayer = {
  harmonics: [0, 0.34, 0, 0.26, 0, 0.15, 0, 0.08, 0, 0.04, 0, 0.02, 0, 0.01, 0, 0.005],
  envelope: { shape: 'swell', timeConstantSeconds: 0.35, brightnessExponent: 0.7 },
  pan: -0.7,
};
const PAD_ODD_OVERTONES: SoundLayer = {
  harmonics: [0, 0, 0.34, 0, 0.22, 0, 0.11, 0, 0.06, 0, 0.03, 0, 0.015, 0, 0.007],
  envelope: { shape: 'swell', timeConstantSeconds: 0.8, brightnessExponent: 0.7 },
  pan: 0.7,
};

const PAD: Sound = {
  gain: 0.3,
  attackSeconds: 0.11,
  releaseSeconds: 0.28,
  isStruck: false,
  layers: [PAD_BODY, PAD_EVEN_OVERTONES, PAD_ODD_OVERTONES],
};

// Higher partials decay faster, as on a string. A hammer that strikes at one eighth of the string's
// length does not excite harmonics 8 and 16.
const PIANO_AFTERSOUND: SoundLayer = {
  harmonics: [0.7, 0.26, 0.1, 0.06, 0.025, 0.012],
  envelope: { shape: 'decay', timeConstantSeconds: 1.9, brightnessExponent: 0 },
};
const PIANO_PROMPT_SOUND: SoundLayer = {
  harmonics: [
    0.35, 0.34, 0.26, 0.16, 0.13, 0.08, 0.045, 0, 0.025, 0.028, 0.022, 0.016, 0.012, 0.008, 0.004,
  ],
  envelope: { shape: 'decay', timeConstantSeconds: 0.42, brightnessExponent: 0.9 },
};
const PIANO_ATTACK_PARTIALS: SoundLayer = {
  harmonics: [
    0, 0, 0.08, 0.12, 0.1, 0.11, 0.08, 0, 0.06, 0.06, 0.05, 0.04, 0.03, 0.03, 0.015, 0, 0.01, 0.014,
    0.013, 0.01, 0.007, 0.005, 0.002,
  ],
  envelope: { shape: 'decay', timeConstantSeconds: 0.09, brightnessExponent: 1.8 },
};

const JAZZ_PIANO: Sound = {
  gain: 0.33,
  attackSeconds: 0.0012,
  releaseSeconds: 0.06,
  isStruck: true,
  layers: [PIANO_AFTERSOUND, PIANO_PROMPT_SOUND, PIANO_ATTACK_PARTIALS],
};

export const SOUNDS: Readonly<Record<SoundId, Sound>> = {
  sine: SINE,
  organ: ORGAN,
  pad: PAD,
  jazzPiano: JAZZ_PIANO,
};
