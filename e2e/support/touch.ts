import type { Locator, Page } from '@playwright/test';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export interface Point {
  x: number;
  y: number;
}

/** Returns the page coordinates at the given fractions of the element's width and height. */
export async function getElementPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
  await locator.waitFor();
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Dispatches real multi-touch events. A finger's id is its index in `points`. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let currentPoints: Point[] = [];

  async function dispatchTouchEvent(type: TouchEventType, points: Point[]) {
    currentPoints = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    /** `points` lists every finger that is down, including the ones that already were. */
    pressFingers: (points: Point[]) => dispatchTouchEvent('touchStart', points),
    releaseFingers: () => dispatchTouchEvent('touchEnd', []),
    cancelFingers: () => dispatchTouchEvent('touchCancel', []),

    async releaseLastFinger() {
      const id = currentPoints.length - 1;
      const touchPoints = [{ ...currentPoints[id], id }];
      currentPoints = currentPoints.slice(0, id);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    },

    async moveFingers(endPoints: Point[], moveCount = 8) {
      const startPoints = currentPoints;
      for (let moveNumber = 1; moveNumber <= moveCount; moveNumber += 1) {
        const fraction = moveNumber / moveCount;
        const points = startPoints.map((start, index) => ({
          x: start.x + (endPoints[index].x - start.x) * fraction,
          y: start.y + (endPoints[index].y - start.y) * fraction,
        }));
        await dispatchTouchEvent('touchMove', points);
      }
    },
  };
}
