import type { Page } from '@playwright/test';

/**
 * Multiplies the font size and line height of each `Text` and `TextInput` on the page, as a phone's
 * font scale does. react-native-web drops `maxFontSizeMultiplier`, so it is read from React's tree.
 * Text that mounts later needs another call.
 */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    // An animation overrides the style attribute without changing it, so React's updates stay valid.
    const animationId = 'text-scale';
    for (const animation of document.getAnimations())
      if (animation.id === animationId) animation.cancel();

    const keyframes = new Map<Element, Keyframe>();
    for (const element of document.querySelectorAll('[dir], span, input, textarea')) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey]?.return;
      while (fiber && fiber.type !== 'div' && !fiber.memoizedProps?.maxFontSizeMultiplier)
        fiber = fiber.return;
      const maxScale = fiber?.memoizedProps.maxFontSizeMultiplier;
      if (!maxScale) continue;
      const multiplier = Math.min(scale, maxScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      keyframes.set(element, {
        fontSize: `${parseFloat(fontSize) * multiplier}px`,
        lineHeight:
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
      });
    }
    for (const [element, keyframe] of keyframes)
      element.animate(keyframe, { id: animationId, fill: 'forwards' });
  }, textScale);
}
