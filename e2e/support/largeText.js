const DEFAULT_FONT_SIZE = 16;

/** React Native sizes text in points, so its font scale is imitated on each text element. */
function scaleAppText(isLarge) {
  const elements = [...document.querySelectorAll('#root [dir], #root input, #root textarea')];
  if (!isLarge) {
    elements.forEach((element) => element.getAnimations().forEach((effect) => effect.cancel()));
    return;
  }
  const doubleLength = (length) => length.replace(/[\d.]+/, (number) => number * 2);
  const textStyles = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
    const isIcon = /material/i.test(fontFamily);
    if (isIcon) continue;
    // A filled animation overrides the style without changing what React rendered.
    const style = { fontSize: doubleLength(fontSize), lineHeight: doubleLength(lineHeight) };
    element.animate(style, { fill: 'forwards' });
  }
}

/** Switches 200% text on or off, in the app or on a card page. */
export async function setLargeText(page, isLarge) {
  if (await page.locator('#root').count()) return page.evaluate(scaleAppText, isLarge);
  const fontSize = `${DEFAULT_FONT_SIZE * (isLarge ? 2 : 1)}px`;
  return page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
}
