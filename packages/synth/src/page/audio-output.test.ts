import { buildNoteOn } from '../../test-support/builders';
import { createSynth } from '../synth';
import {
  IDLE_TIMEOUT_SECONDS,
  openAudioOutput,
  STALL_TIMEOUT_MS,
  TICK_SECONDS,
} from './audio-output';

jest.mock('../synth');

/** Opens an output on a mock AudioContext whose clock advances only in `runTick`. */
function openMockOutput() {
  jest.useFakeTimers();
  const context = { state: 'running', currentTime: 0 };
  function setState(state) {
    context.state = state;
    context.onstatechange?.();
  }
  context.suspend = async () => setState('suspended');
  context.resume = jest.fn(async () => setState('running'));
  context.close = async () => setState('closed');

  const timerNode = {
    connect: jest.fn(),
    disconnect: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
  globalThis.AudioContext = jest.fn(() => context);
  globalThis.ConstantSourceNode = jest.fn(() => timerNode);
  const synth = {
    runCommand: jest.fn(),
    processTick: jest.fn(),
    preloadRooms: jest.fn(),
    getIdleSeconds: jest.fn(() => 0),
  };
  jest.mocked(createSynth).mockReturnValue(synth);

  function runTick() {
    context.currentTime += TICK_SECONDS;
    timerNode.onended();
  }

  const onLoss = jest.fn();
  const output = openAudioOutput({ onEvent: jest.fn(), onLoss });
  return { context, synth, output, onLoss, setState, runTick };
}

function openRunningOutput() {
  const mocks = openMockOutput();
  mocks.output.runCommand(buildNoteOn(440));
  mocks.runTick();
  return mocks;
}

test.each([
  [{ type: 'setSound', sound: 'pad' }, 'suspended'],
  [buildNoteOn(440), 'running'],
])('after the first command %j the context is %s', (command, expectedState) => {
  const { context, output } = openMockOutput();

  output.runCommand(command);

  expect(context.state).toBe(expectedState);
});

test('an idle synth is suspended without reporting a loss', () => {
  const { context, synth, onLoss, runTick } = openRunningOutput();

  synth.getIdleSeconds.mockReturnValue(IDLE_TIMEOUT_SECONDS);
  runTick();
  jest.advanceTimersByTime(3 * STALL_TIMEOUT_MS);

  expect(context.state).toBe('suspended');
  expect(onLoss).not.toHaveBeenCalled();
});

test.each(['interrupted', 'suspended', 'closed'])(
  'a context that the system has %s reports an interruption',
  (state) => {
    const { onLoss, setState } = openRunningOutput();

    setState(state);

    expect(onLoss.mock.calls).toEqual([['interrupted']]);
  },
);

test.each([
  ['hangs', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('Failed to start the audio device'))],
  ['resolves with a frozen clock', () => Promise.resolve()],
])('a resume that %s reports a stall', async (_, resumeContext) => {
  const { context, output, onLoss } = openMockOutput();
  context.resume.mockImplementation(resumeContext);

  output.runCommand(buildNoteOn(440));
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(onLoss).toHaveBeenCalledWith('stalled');
});

test('an advancing clock reports no stall', () => {
  const { onLoss, runTick } = openRunningOutput();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  runTick();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(onLoss).not.toHaveBeenCalled();
});

test('a closed output reports no loss', () => {
  const { output, onLoss } = openRunningOutput();

  output.closeContext();
  jest.advanceTimersByTime(3 * STALL_TIMEOUT_MS);

  expect(onLoss).not.toHaveBeenCalled();
});
