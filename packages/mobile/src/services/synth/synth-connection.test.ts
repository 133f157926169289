import { connectReadyStubPage, connectStubPage } from '../../../test-support/synth-page-stub';
import { FAILURE_WINDOW_MS, READY_TIMEOUT_MS } from './synth-connection';

function connectFailedPage() {
  const stub = connectStubPage();
  jest.advanceTimersByTime(3 * READY_TIMEOUT_MS);
  return stub;
}

test('a call reaches a ready page as JSON', () => {
  const { audioEngine, commands } = connectReadyStubPage();

  audioEngine.noteOn(449.95, 100, '"</script>');

  expect(commands).toEqual([
    { type: 'noteOn', freqHz: 449.95, velocity: 100, voiceId: '"</script>' },
  ]);
});

test('a call is dropped while the page is loading', () => {
  const { audioEngine, commands, sendFromPage } = connectStubPage();

  audioEngine.noteOn(440, 100, 'key');
  sendFromPage({ type: 'ready' });

  expect(commands).toEqual([]);
});

test('a step message becomes an event', () => {
  const { events, sendFromPage } = connectReadyStubPage();

  sendFromPage({ type: 'step', stepIndex: 7 });

  expect(events).toEqual([{ type: 'step', stepIndex: 7 }]);
});

test.each(['interrupted', 'stalled'])(
  'after the message "%s" the audio is reopened without a reload',
  (type) => {
    const { commands, events, reloadPage, sendFromPage } = connectReadyStubPage();

    sendFromPage({ type });

    expect(events).toEqual([{ type: 'interrupted', reason: 'audioSession' }]);
    expect(commands.at(-1)).toEqual({ type: 'openAudio' });
    expect(reloadPage).not.toHaveBeenCalled();
  },
);

test('a page that does not become ready within the timeout is reloaded', () => {
  const { events, reloadPage } = connectStubPage();

  jest.advanceTimersByTime(READY_TIMEOUT_MS);

  expect(events).toEqual([{ type: 'interrupted', reason: 'loadFailure' }]);
  expect(reloadPage).toHaveBeenCalledTimes(1);
});

test('a ready page is not reloaded', () => {
  const { reloadPage } = connectReadyStubPage();

  jest.advanceTimersByTime(10 * READY_TIMEOUT_MS);

  expect(reloadPage).not.toHaveBeenCalled();
});

test('a process that is killed in the background is reloaded only in the foreground', () => {
  const { connection, reloadPage } = connectReadyStubPage();
  connection.enterBackground();

  connection.reportPageLoss('processTerminated');
  expect(reloadPage).not.toHaveBeenCalled();

  connection.enterForeground();
  expect(reloadPage).toHaveBeenCalledTimes(1);
});

test('recovery stops after three failures in a minute', () => {
  const { events, reloadPage } = connectFailedPage();

  jest.advanceTimersByTime(10 * READY_TIMEOUT_MS);

  expect(events.at(-1)).toEqual({ type: 'failed' });
  expect(reloadPage).toHaveBeenCalledTimes(2);
});

test.each([
  ['stops', 1000, 'failed'],
  ['continues', FAILURE_WINDOW_MS, 'interrupted'],
])('recovery %s when the page crashes %d ms after each load', (_, intervalMs, lastEventType) => {
  const { connection, events, sendFromPage } = connectStubPage();

  for (let crashCount = 0; crashCount < 3; crashCount += 1) {
    sendFromPage({ type: 'ready' });
    jest.advanceTimersByTime(intervalMs);
    connection.reportPageLoss('processTerminated');
  }

  expect(events.at(-1).type).toBe(lastEventType);
});

test('a listener that subscribes after a failure is told about it', () => {
  const { audioEngine } = connectFailedPage();
  const listener = jest.fn();

  audioEngine.subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ type: 'failed' });
});

test('restartSynth reloads a failed page', () => {
  const { audioEngine, reloadPage } = connectFailedPage();
  reloadPage.mockClear();

  audioEngine.restartSynth();

  expect(reloadPage).toHaveBeenCalledTimes(1);
});
