import { DEFAULT_FX } from '@kleisma/core';
import { buildPattern } from '@kleisma/core/test-support/builders';
import { readMidiNotes } from '@kleisma/core/test-support/read-midi';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { closeApp, pressControl, renderApp } from '../../../test-support/render-app';
import { createTestServices } from '../../../test-support/test-services';

async function openExportSheet(patternFields = {}, settings = {}) {
  const patterns = [buildPattern({ name: 'Taqsim', notes: [0, 1, 2], ...patternFields })];
  const services = await renderApp(createTestServices({ patterns, settings }));
  await pressControl('tab', 'Sequencer');
  await pressControl('button', 'Export MIDI');
  return { ...services, getSharedFile: () => services.shareFile.mock.lastCall[0] };
}

function getFileNameField() {
  return screen.getByLabelText('File name');
}

test('a pattern without notes shows "Nothing to export"', async () => {
  await openExportSheet({ notes: [] });

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('the duration and note count follow the repeats', async () => {
  await openExportSheet();

  await pressControl('button', 'Increase Repeats');

  expect(screen.getByText('2 bars · 4.8 seconds · 6 notes')).toBeOnTheScreen();
});

test('a typed file name survives closing the sheet', async () => {
  await openExportSheet();
  fireEvent.changeText(getFileNameField(), 'Take 2');
  await pressControl('button', 'Close');

  await pressControl('button', 'Export MIDI');

  expect(getFileNameField()).toHaveDisplayValue('Take 2');
});

describe('MIDI', () => {
  test('an unsafe name is shown and shared in its safe form', async () => {
    const { getSharedFile } = await openExportSheet();
    fireEvent.changeText(getFileNameField(), '../a/b.mid');

    await pressControl('button', 'Export');

    expect(screen.getByText('Will be saved as a b.mid')).toBeOnTheScreen();
    expect(getSharedFile()).toMatchObject({ fileName: 'a b.mid', mimeType: 'audio/midi' });
  });

  test('the file has the chosen layout and repeats', async () => {
    const { getSharedFile } = await openExportSheet();
    await pressControl('radio', 'Scale steps');
    await pressControl('button', 'Increase Repeats');

    await pressControl('button', 'Export');

    const noteNumbers = readMidiNotes(getSharedFile().bytes).map((note) => note.noteNumber);
    expect(noteNumbers).toEqual([60, 61, 62, 60, 61, 62]);
  });

  test('the scale steps layout offers the tuning file of the active scale', async () => {
    const { getSharedFile } = await openExportSheet();
    await pressControl('radio', 'Scale steps');
    await pressControl('button', 'Export tuning file');

    await pressControl('button', /^AnaMark/);

    expect(getSharedFile().fileName).toBe('Maqam Rast.tun');
  });

  test('a note outside the MIDI range disables Export and names the step', async () => {
    await openExportSheet({ notes: [0, { octave: -2 }] }, { rootHz: 20 });

    expect(screen.getByText(/^Step 2 is outside MIDI’s 128 notes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('a failed share shows a toast', async () => {
    const { shareFile } = await openExportSheet();
    shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressControl('button', 'Export');

    expect(screen.getByText(/^The file couldn’t be saved or shared/)).toBeOnTheScreen();
  });

  test('a double tap opens one share sheet', async () => {
    const { shareFile } = await openExportSheet();
    shareFile.mockReturnValue(new Promise(() => {}));

    await pressControl('button', 'Export');
    await pressControl('button', 'Export');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('WAV', () => {
  async function exportWav() {
    await pressControl('radio', 'WAV');
    await pressControl('button', 'Export');
  }

  /** Starts a render that ends only when it is aborted. */
  async function startPendingRender() {
    const services = await openExportSheet();
    const renderSequence = jest
      .spyOn(services.audioEngine, 'renderSequence')
      .mockImplementation(
        (_request, { signal }) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    await exportWav();
    return { ...services, renderOptions: renderSequence.mock.lastCall[1] };
  }

  test('the render uses the current sound and FX for one repeat', async () => {
    const { audioEngine } = await openExportSheet({}, { sound: 'organ' });

    await exportWav();

    const [[request]] = audioEngine.listCallArgs('renderSequence');
    expect(request).toMatchObject({ stepCount: 16, sound: 'organ', fx: DEFAULT_FX });
  });

  test('the rendered audio is shared in a WAV container', async () => {
    const { getSharedFile } = await openExportSheet();

    await exportWav();

    expect(getSharedFile()).toMatchObject({ fileName: 'Taqsim.wav', mimeType: 'audio/wav' });
    expect(String.fromCharCode(...getSharedFile().bytes.subarray(8, 12))).toBe('WAVE');
  });

  test('the progress bar follows the render', async () => {
    const { renderOptions } = await startPendingRender();

    act(() => renderOptions.onProgress(0.4));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('Cancel returns to the form without a file or a toast', async () => {
    const { shareFile } = await startPendingRender();

    await pressControl('button', 'Cancel');

    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
    expect(screen.queryByText(/couldn’t/)).toBeNull();
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('unmounting aborts the render', async () => {
    const { renderOptions } = await startPendingRender();

    await closeApp();

    expect(renderOptions.signal.aborted).toBe(true);
  });

  test('a cancelled render releases the wake lock', async () => {
    const { acquireWakeLock } = await startPendingRender();
    const releaseWakeLock = acquireWakeLock.mock.results[0].value;

    await pressControl('button', 'Cancel');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  test('a failed render shows a toast', async () => {
    const { audioEngine } = await openExportSheet();
    jest.spyOn(audioEngine, 'renderSequence').mockRejectedValue(new Error('Process terminated'));

    await exportWav();

    expect(screen.getByText(/^The audio couldn’t be rendered/)).toBeOnTheScreen();
  });

  test('more than 5 minutes disables Export and shows the length', async () => {
    await openExportSheet({ stepCount: 32, stepLength: '1/4', mode: 'pingpong' }, { tempo: 40 });
    await pressControl('radio', 'WAV');

    for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
      await pressControl('button', 'Increase Repeats');
    }

    expect(screen.getByText(/^This would last 6 min 12 s/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});
