import type { AudioEngine, AudioEngineEvent, RenderedAudio } from '@kleisma/core';

type MethodName = Exclude<keyof AudioEngine, 'subscribe'>;

export interface RecordedCall {
  methodName: MethodName;
  args: unknown[];
  timestampMs: number;
}

/** An AudioEngine for tests. It records each call and emits the events that the test passes in. */
export class FakeAudioEngine implements AudioEngine {
  readonly calls: RecordedCall[] = [];
  private readonly listeners = new Set<(event: AudioEngineEvent) => void>();

  readonly noteOn = this.createRecorder('noteOn');
  readonly noteOff = this.createRecorder('noteOff');
  readonly glideTo = this.createRecorder('glideTo');
  readonly setFx = this.createRecorder('setFx');
  readonly setSound = this.createRecorder('setSound');
  readonly stopAll = this.createRecorder('stopAll');
  readonly setMasterVolume = this.createRecorder('setMasterVolume');
  readonly setDrone = this.createRecorder('setDrone');
  readonly startPreview = this.createRecorder('startPreview');
  readonly stopPreview = this.createRecorder('stopPreview');
  readonly startSequence = this.createRecorder('startSequence');
  readonly updateSequence = this.createRecorder('updateSequence');
  readonly stopSequence = this.createRecorder('stopSequence');
  readonly restartSynth = this.createRecorder('restartSynth');

  /** Resolves to one silent stereo frame. */
  async renderSequence(...args: Parameters<AudioEngine['renderSequence']>): Promise<RenderedAudio> {
    this.createRecorder('renderSequence')(...args);
    return { sampleRateHz: 44_100, channelCount: 2, pcmChunks: [new Uint8Array(4)] };
  }

  subscribe(listener: (event: AudioEngineEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: AudioEngineEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }

  /** Returns the arguments of each recorded call to `methodName`, oldest first. */
  listCallArgs(methodName: MethodName): unknown[][] {
    return this.calls.filter((call) => call.methodName === methodName).map((call) => call.args);
  }

  private createRecorder(methodName: MethodName): (...args: unknown[]) => void {
    return (...args) => {
      this.calls.push({ methodName, args, timestampMs: Date.now() });
    };
  }
}
