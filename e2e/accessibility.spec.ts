import axe from 'axe-core';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';
import { expect, test } from './support/test';

for (const scene of SCENES) {
  test(`${scene.name} has no serious accessibility violation`, async ({ page }) => {
    await openScene(page, scene);
    await page.evaluate(axe.source);

    const { violations } = await page.evaluate(() =>
      window.axe.run(document, { iframes: false, resultTypes: ['violations'] }),
    );

    const seriousViolations = violations
      .filter((violation) => ['serious', 'critical'].includes(violation.impact))
      .flatMap((violation) => violation.nodes.map((node) => `${node.failureSummary} ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
