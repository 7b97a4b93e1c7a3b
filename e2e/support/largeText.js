import { maxFontScales, typography } from '../../src/constants/typography';

const DEFAULT_FONT_SIZE = 16;

// react-native-web drops `maxFontSizeMultiplier`, so a limited variant is recognized by its size.
const MAX_SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.entries(maxFontScales).map(([variant, scale]) => [
    `${typography[variant].fontSize}px`,
    scale,
  ]),
);

/** React Native sizes text in points, so its font scale is imitated on each text element. */
function scaleAppText([isLarge, maxScalesByFontSize]) {
  const elements = [...document.querySelectorAll('#root [dir], #root input, #root textarea')];
  if (!isLarge) {
    elements.forEach((element) => element.getAnimations().forEach((effect) => effect.cancel()));
    return;
  }
  const textStyles = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
    const isIconOrInitial =
      /material/i.test(fontFamily) || element.parentElement.ariaHidden === 'true';
    if (isIconOrInitial) continue;
    const scale = maxScalesByFontSize[fontSize] ?? 2;
    const scaleLength = (length) => length.replace(/[\d.]+/, (number) => number * scale);
    // A filled animation overrides the style without changing what React rendered.
    const style = { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    element.animate(style, { fill: 'forwards' });
  }
}

/** Switches 200% text on or off, in the app or on a card page. */
export async function setLargeText(page, isLarge) {
  if (await page.locator('#root').count()) {
    return page.evaluate(scaleAppText, [isLarge, MAX_SCALES_BY_FONT_SIZE]);
  }
  const fontSize = `${DEFAULT_FONT_SIZE * (isLarge ? 2 : 1)}px`;
  return page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
}
