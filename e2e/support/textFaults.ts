import type { Page } from '@playwright/test';

/** Return one line per text that is truncated, overflows a container or breaks inside a word. */
export function findTextFaults(page: Page): Promise<string[]> {
  // The callback is serialised, so it cannot use this module's scope.
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    // Addresses and links have no better break opportunity than inside a word.
    const ADDRESS_PATTERN = /@|:\/\//;

    function getLineBoxes(node: Text, start = 0, end = node.length) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(box => box.width > 0);
    }

    function getWordBoxes(node: Text): DOMRect[][] {
      return [...node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map(match =>
        getLineBoxes(node, match.index, match.index + match[0].length),
      );
    }

    function isTruncated(element: Element): boolean {
      const { overflow, fontSize } = getComputedStyle(element);
      return (
        /^(hidden|clip)$/.test(overflow) &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + parseFloat(fontSize))
      );
    }

    /** Compare `box` with each ancestor's bounds, up to a scroller or a positioned or transformed element. */
    function isOverflowing(box: DOMRect, element: Element | null): boolean {
      if (!element || element === document.body) {
        return false;
      }
      const { overflow, position, display, transform } =
        getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      if (/auto|scroll/.test(overflow) || transform !== 'none') {
        return false;
      }
      // A glyph box is taller than its line in some fonts.
      const verticalTolerance = box.height / 4;
      const isOutside =
        display !== 'contents' &&
        (box.left < bounds.left - TOLERANCE_PX ||
          box.right > bounds.right + TOLERANCE_PX ||
          box.top < bounds.top - verticalTolerance ||
          box.bottom > bounds.bottom + verticalTolerance);
      return (
        isOutside ||
        (!/absolute|fixed/.test(position) &&
          isOverflowing(box, element.parentElement))
      );
    }

    function getFault(node: Text, element: Element): string | null {
      const wordBoxes = getWordBoxes(node);
      if (isTruncated(element)) {
        return 'truncated';
      }
      if (wordBoxes.flat().some(box => isOverflowing(box, element))) {
        return 'overflowing';
      }
      const hasBrokenWord = wordBoxes.some(boxes =>
        boxes.some(box => box.top > boxes[0].top + box.height / 2),
      );
      return hasBrokenWord && !ADDRESS_PATTERN.test(node.data)
        ? 'broken-word'
        : null;
    }

    const faults = new Set<string>();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      // A covered tab stays rendered, and is only marked `aria-hidden`.
      const isDisplayed =
        !element.closest(
          '[aria-hidden=true], .mantine-VisuallyHidden-root, textarea',
        ) &&
        element.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        });
      const fault = isDisplayed && getFault(node, element);
      if (fault) {
        faults.add(`${fault}: ${node.data.replace(/\s+/g, ' ').trim()}`);
      }
    }
    const { scrollWidth, clientWidth } = document.documentElement;
    if (scrollWidth > clientWidth) {
      faults.add(`overflowing: page width ${scrollWidth} > ${clientWidth}`);
    }
    return [...faults];
  });
}
