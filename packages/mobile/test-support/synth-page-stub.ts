import { createSynthClient } from '../src/services/synth/synth-client';

/** Creates a client, with fake timers, whose page is loading and sends what the test passes in. */
export function connectStubPage() {
  jest.useFakeTimers();
  const { audioEngine, connection } = createSynthClient();
  const commands = [];
  const events = [];
  const reloadPage = jest.fn();
  connection.attachChannel({ postMessage: (text) => commands.push(JSON.parse(text)), reloadPage });
  audioEngine.subscribe((event) => events.push(event));
  const sendFromPage = (message) => connection.receiveMessage(JSON.stringify(message));
  return { audioEngine, connection, commands, events, reloadPage, sendFromPage };
}

export function connectReadyStubPage() {
  const stub = connectStubPage();
  stub.sendFromPage({ type: 'ready' });
  stub.events.length = 0;
  return stub;
}
