import { getButton, getControl, openApp, openTab, restartApp } from './support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from './support/audio-probe';
import { tapAndDownloadFile } from './support/files';
import { latchKeys } from './support/keyboard';
import { chooseScaleAction, getScaleRow, openBuiltInScale } from './support/library';
import { expect, test } from './support/test';
import { createNumberedFiles, importTuningFiles } from './support/tuning-files';

test('an imported .ascl file plays its pitches from its reference root', async ({ page }) => {
  const lines = [
    '\uFEFF! neutral.ascl',
    'Neutral triad',
    '3',
    '347.4\tE',
    '3/2',
    '2/1',
    '! @ABL REFERENCE_PITCH 3 2 450',
  ];
  const probe = await openAppWithProbe(page, { settings: DRY_SINE_SETTINGS });
  await importTuningFiles(page, [{ fileName: 'Neutral.ASCL', content: lines.join('\r\n') }]);
  await getButton(page, 'Show in My Scales').tap();
  await getScaleRow(page, 'Neutral').tap();
  await getButton(page, /^Use 300.00 Hz as the root/).tap();
  await getButton(page, 'Activate').tap();

  await openTab(page, 'Keyboard');
  await latchKeys(page, [1]);

  const { frequencyHz } = await probe.measureSound();
  expect(1200 * Math.log2(frequencyHz / 300)).toBeCloseTo(347.4, 1);
});

test('an exported scale imports with the pitches that sounded', async ({ page }) => {
  await openApp(page);
  await openBuiltInScale(page, 'Maqam Rast');
  await chooseScaleAction(page, 'Export tuning file');
  const file = await tapAndDownloadFile(getButton(page, /^Scala scale/));
  await getButton(page, 'Back').tap();

  await importTuningFiles(page, [file]);

  await getButton(page, 'Show in My Scales').tap();
  await getScaleRow(page, 'Maqam Rast').tap();
  await getButton(page, 'Activate').tap();
  await expect(page.getByText('31-TET · Auto', { exact: true })).toBeVisible();
});

test('1,000 files imported again after a restart add nothing', async ({ page }) => {
  const files = createNumberedFiles(1000);
  await openApp(page);
  await importTuningFiles(page, files);
  await getControl(page, 'heading', '1,000 scales added').waitFor();
  await restartApp(page);

  await importTuningFiles(page, files);

  await expect(getControl(page, 'heading', 'No scales added')).toBeVisible();
  await expect(page.getByText('Already in My Scales as “scale-0”.')).toBeVisible();
});
