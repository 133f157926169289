export function listPlayedFrequenciesHz(audioEngine) {
  return audioEngine.listCallArgs('noteOn').map(([frequencyHz]) => frequencyHz);
}

/** Returns the latest frequency, to 0.01 Hz, of each live voice that has had no `noteOff`. */
export function listHeldFrequenciesHz(audioEngine) {
  const frequencyByVoiceId = new Map();
  for (const { methodName, args } of audioEngine.calls) {
    if (methodName === 'noteOn') frequencyByVoiceId.set(args[2], args[0]);
    if (methodName === 'glideTo') frequencyByVoiceId.set(args[0], args[1]);
    if (methodName === 'noteOff') frequencyByVoiceId.delete(args[0]);
  }
  return [...frequencyByVoiceId.values()].map((frequencyHz) => Number(frequencyHz.toFixed(2)));
}
