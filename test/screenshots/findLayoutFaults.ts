import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;

/**
 * Describes each visible text that is truncated, overflows or breaks inside a word, and each control
 * that is under 44 dp or outside the viewport. Under a dialog, only the dialog is checked.
 */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTouchSize) => {
    const faults = new Set<string>();
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    for (const element of root.querySelectorAll<HTMLElement>('[dir=auto], [role]')) {
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
      const bounds = element.getBoundingClientRect();

      if (element.dir === 'auto' && element.textContent) {
        const text = element.textContent.slice(0, 60);
        const isTruncated =
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 6;
        if (isTruncated) faults.add(`truncated: ${text}`);
        const parentBounds = element.parentElement.getBoundingClientRect();
        const overflow = Math.max(
          parentBounds.left - bounds.left,
          parentBounds.top - bounds.top,
          bounds.right - parentBounds.right,
          bounds.bottom - parentBounds.bottom,
        );
        if (overflow > 2) faults.add(`overflows its parent: ${text}`);
        const textNode = element.firstChild;
        for (const word of textNode.nodeValue?.matchAll(/\p{L}{2,}/gu) ?? []) {
          const range = new Range();
          range.setStart(textNode, word.index);
          range.setEnd(textNode, word.index + word[0].length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
            faults.add(`breaks inside a word: ${text}`);
        }
      }

      if (!/^(button|radio|tab|switch|checkbox)$/.test(element.role)) continue;
      if (Math.min(bounds.width, bounds.height) < minTouchSize - 1)
        faults.add(
          `${Math.round(bounds.width)}x${Math.round(bounds.height)} dp: ${element.ariaLabel}`,
        );
      let scroller = element.parentElement;
      while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflow))
        scroller = scroller.parentElement;
      const isOutside =
        Math.min(bounds.left, bounds.top, innerWidth - bounds.right, innerHeight - bounds.bottom) <
        -1;
      if (isOutside && !scroller) faults.add(`outside the viewport: ${element.ariaLabel}`);
    }
    return [...faults];
  }, MIN_TOUCH_SIZE);
}
