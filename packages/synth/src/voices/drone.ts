import { SOUNDS, type Sound } from './sounds';
import type { Voice } from './voice';
import type { VoiceAllocator } from './voice-allocator';

/** Below the default velocity, so that a melody is louder than the drone. */
const DRONE_VELOCITY = 70;
const RETUNE_SECONDS = 0.06;

interface Drone {
  /** Starts or retunes the drone; `null` releases it. */
  setFrequency: (frequencyHz: number | null, sound: Sound) => void;
  /** Cross-fades a sounding drone to `sound`. */
  setSound: (sound: Sound) => void;
}

export function createDrone(context: BaseAudioContext, allocator: VoiceAllocator): Drone {
  let current: { voice: Voice; frequencyHz: number } | null = null;

  function releaseVoice(): void {
    current?.voice.startRelease(context.currentTime);
    current = null;
  }

  function replaceVoice(frequencyHz: number, sound: Sound): void {
    const sustainingSound = sound.isStruck ? SOUNDS.pad : sound;
    const note = { frequencyHz, velocity: DRONE_VELOCITY };
    const [voice] = allocator.startNotes(sustainingSound, [note], context.currentTime);
    releaseVoice();
    current = { voice, frequencyHz };
  }

  return {
    setFrequency: (frequencyHz, sound) => {
      if (frequencyHz === null || !allocator.isPlayable(frequencyHz)) {
        releaseVoice();
      } else if (current) {
        current.voice.glideTo(frequencyHz, context.currentTime, RETUNE_SECONDS);
        current.frequencyHz = frequencyHz;
      } else {
        replaceVoice(frequencyHz, sound);
      }
    },
    setSound: (sound) => {
      if (current) replaceVoice(current.frequencyHz, sound);
    },
  };
}
