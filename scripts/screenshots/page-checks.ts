import axe from 'axe-core';
import type { Page } from 'playwright-core';

/**
 * A browser has no system text size, so this imitates 200%: each text grows up to the `maxFontSizeMultiplier` of the
 * React element that rendered it.
 */
const LARGE_TEXT_SCRIPT = `
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let depth = 0; fiber && depth < 6; depth += 1, fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll(':is(div[dir], h1, input, textarea):not([data-enlarged])')];
    const sizes = elements.map((element) => getComputedStyle(element)).map((style) => [parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index];
      element.dataset.enlarged = '';
      const scale = Math.min(2, getMaxScale(element));
      element.style.fontSize = fontSize * scale + 'px';
      if (lineHeight) element.style.lineHeight = lineHeight * scale + 'px';
    });
  }).observe(document, { childList: true, subtree: true });
`;

export async function enlargeText(page: Page): Promise<void> {
  await page.addInitScript(LARGE_TEXT_SCRIPT);
  // React Native for Web always reports a `fontScale` of 1, which would skip the layouts for large text.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(/fontScale: ?1\b/g, 'fontScale:2') });
  });
}

/**
 * `label-content-name-mismatch` wants a label to repeat all visible text in order. A card's label names its title and
 * spells out its badges instead ("Bless, Level 1 Enchantment, Concentration").
 */
const AXE_OPTIONS = { resultTypes: ['violations'], rules: { 'label-content-name-mismatch': { enabled: false } } };

/** Returns one line for each serious or critical fault that axe-core finds. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}
