import type { Page } from '@playwright/test';

const MAX_VIEW_COUNT = 4;
// Consecutive views overlap, so that a fixed bar hides no content in both.
const SCROLL_STEP_RATIO = 0.85;
// Less than this is only the padding below the content.
const MIN_HIDDEN_HEIGHT_PX = 32;

/** Scroll the uncovered vertical scroller to its end, call `onView` at each step, and scroll back. */
export async function forEachScrolledView(
  page: Page,
  onView: (viewNumber: number) => Promise<void>,
): Promise<void> {
  const handle = await page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (
      element &&
      !(
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.scrollHeight > element.clientHeight
      )
    ) {
      element = element.parentElement;
    }
    return element;
  });
  const scroller = handle.asElement();
  if (!scroller) {
    return;
  }

  const initialOffset = await scroller.evaluate(({ scrollTop }) => scrollTop);
  for (let viewNumber = 2; viewNumber <= MAX_VIEW_COUNT; viewNumber++) {
    const hiddenHeight = await scroller.evaluate(
      ({ scrollHeight, clientHeight, scrollTop }) =>
        scrollHeight - clientHeight - scrollTop,
    );
    if (hiddenHeight < MIN_HIDDEN_HEIGHT_PX) {
      break;
    }
    await scroller.evaluate((element, ratio) => {
      element.scrollTop += element.clientHeight * ratio;
    }, SCROLL_STEP_RATIO);
    await onView(viewNumber);
  }
  await scroller.evaluate((element, offset) => {
    element.scrollTop = offset;
  }, initialOffset);
}
