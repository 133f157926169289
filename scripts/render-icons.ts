import { DEFAULT_SCALE_ID, getBuiltInScale } from '@kleisma/core';
import { getCirclePoint } from '@kleisma/mobile/src/theme/circle-point';
import { getPitchColor } from '@kleisma/mobile/src/theme/pitch-color';
import { COLORS } from '@kleisma/mobile/src/theme/tokens';
import { chromium } from '@playwright/test';
import path from 'node:path';

import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../packages/mobile/assets');

interface IconVariant {
  fileName: string;
  /** The circle's radius as a fraction of the image size. */
  radiusFraction: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

// Android guarantees only the central 66/108 of an adaptive icon.
const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', radiusFraction: 0.3, isOpaque: true },
  { fileName: 'adaptive-icon.png', radiusFraction: 0.2 },
  { fileName: 'monochrome-icon.png', radiusFraction: 0.2, isMonochrome: true },
  { fileName: 'splash-icon.png', radiusFraction: 0.32 },
];

/** Draws the pitch circle of the default scale, in units of the circle's radius. */
function createIconSvg({ radiusFraction, isMonochrome }: IconVariant): string {
  const { degrees, periodCents } = getBuiltInScale(DEFAULT_SCALE_ID);
  const points = degrees.map(({ cents }) => getCirclePoint(cents / periodCents, 1));
  const dots = points
    .map(({ x, y }, degreeIndex) => {
      const color = isMonochrome ? COLORS.accent : getPitchColor(degrees[degreeIndex].cents);
      return `<circle cx="${x}" cy="${y}" r="0.21" fill="${color}"/>`;
    })
    .join('');
  const viewSize = 1 / radiusFraction;
  return `<svg viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">
    <filter id="glow" x="-1" y="-1" width="3" height="3">
      <feGaussianBlur stdDeviation="0.12"/>
    </filter>
    <polygon points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"
      fill="${COLORS.accent}" fill-opacity="${isMonochrome ? 0 : 0.07}"
      stroke="${COLORS.accent}" stroke-opacity="${isMonochrome ? 1 : 0.4}" stroke-width="0.045"/>
    ${isMonochrome ? '' : `<g filter="url(#glow)" opacity="0.6">${dots}</g>`}
    ${dots}
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const variant of ICON_VARIANTS) {
    const background = variant.isOpaque ? COLORS.screenBackground : 'transparent';
    await page.setContent(
      `<body style="margin: 0; background: ${background}">${createIconSvg(variant)}</body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.fileName),
      omitBackground: !variant.isOpaque,
    });
  }
  await browser.close();
}

void renderIcons();
