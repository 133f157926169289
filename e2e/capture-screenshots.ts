import { MAX_FONT_SCALE, TEXT_SIZES, TRANSITION_MS } from '@kleisma/mobile/src/theme/tokens';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { test } from './support/test';

/** A browser has no system text scale, so LARGE_TEXT=1 enlarges each text size class instead. */
const IS_LARGE_TEXT = process.env.LARGE_TEXT === '1';

const LARGE_TEXT_CSS = Object.entries(TEXT_SIZES)
  .map(
    ([sizeName, { fontSize, lineHeight }]) =>
      `.text-${sizeName} {
        font-size: ${fontSize * MAX_FONT_SCALE}px;
        line-height: ${lineHeight * MAX_FONT_SCALE}px;
      }`,
  )
  .join('\n');

function adoptStyleSheet(css: string) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

for (const scene of SCENES) {
  test(scene.name, async ({ page, viewport }) => {
    if (IS_LARGE_TEXT) await page.addInitScript(adoptStyleSheet, LARGE_TEXT_CSS);
    await openScene(page, scene);
    await page.waitForTimeout(2 * TRANSITION_MS);

    const sizeName = `${viewport!.width}x${viewport!.height}`;
    const outputDirectory = `screenshots/${sizeName}${IS_LARGE_TEXT ? '-large-text' : ''}`;
    await page.screenshot({ path: `${outputDirectory}/${scene.name}.png` });
  });
}
