import { getControl, openApp } from '../support/app';
import { saveDraftAs, tapDot } from '../support/galaxy';
import { getScaleRow } from '../support/library';
import { expect, test } from '../support/test';

test('acceptance check 3: 5/4, 3/2 and 7/4 save as a 4-note scale in JI', async ({ page }) => {
  await openApp(page);

  for (const ratio of ['5/4', '3/2', '7/4']) await tapDot(page, ratio);
  await saveDraftAs(page, 'Septimal');

  await expect(getControl(page, 'radio', 'My Scales')).toBeChecked();
  await expect(getScaleRow(page, 'Septimal')).toContainText('4 notes · JI');
});
