import { getButton, openTab } from '../support/app';
import { openAppWithProbe } from '../support/audio-probe';
import { downloadExport, openExportSheet, selectExportOption } from '../support/export';
import { tapAndDownloadFile } from '../support/files';
import { saveDraftAs, tapDot } from '../support/galaxy';
import { latchKeys } from '../support/keyboard';
import { chooseScaleAction, getScaleRow } from '../support/library';
import { enterMelody, getGridCell } from '../support/patterns';
import { expect, test } from '../support/test';

const TUNING_FORMAT_NAMES = [/^Scala scale/, /^Scala keyboard map/, /^Ableton/, /^AnaMark/];

test('acceptance check 12: every tab and export works with no network', async ({
  page,
  context,
  baseURL,
}) => {
  const blockedUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await context.routeWebSocket(/./, (webSocket) => void blockedUrls.push(webSocket.url()));
  const probe = await openAppWithProbe(page);
  const exportedFiles = [];

  await test.step('Galaxy', async () => {
    await tapDot(page, '3/2');
    await saveDraftAs(page, 'Offline');
  });

  await test.step('Library', async () => {
    await getScaleRow(page, 'Offline').tap();
    await getButton(page, 'Activate').tap();
    for (const formatName of TUNING_FORMAT_NAMES) {
      await chooseScaleAction(page, 'Export tuning file');
      exportedFiles.push(await tapAndDownloadFile(getButton(page, formatName)));
    }
    await getButton(page, 'Back').tap();
    await getButton(page, 'Settings').tap();
    exportedFiles.push(await tapAndDownloadFile(getButton(page, /^Back up/)));
  });

  await test.step('Keyboard', async () => {
    await openTab(page, 'Keyboard');
    await probe.waitForSilence();
    await latchKeys(page, [1]);
    await probe.waitForSound();
    await getButton(page, 'Stop').tap();
  });

  await test.step('Launchpad', async () => {
    await openTab(page, 'Launchpad');
    await getGridCell(page, 1, 1).tap();
    await expect(getGridCell(page, 1, 1)).toBeChecked();
  });

  await test.step('Sequencer', async () => {
    await openTab(page, 'Sequencer');
    await enterMelody(page, [0, 1]);
    await openExportSheet(page);
    for (const optionName of ['Standard', 'MPE', 'Scale steps', 'WAV']) {
      await selectExportOption(page, optionName);
      exportedFiles.push(await downloadExport(page));
    }
  });

  const extensions = exportedFiles.map((file) => file.fileName.split('.').at(-1));
  expect(extensions).toEqual(['scl', 'kbm', 'ascl', 'tun', 'json', 'mid', 'mid', 'mid', 'wav']);
  expect(blockedUrls).toEqual([]);
});
