import { darkTheme, lightTheme } from './theme';

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function findLowContrastPairs(pairs) {
  return pairs.filter(
    ([foreground, background]) => calculateContrast(foreground, background) < 4.5,
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme has a contrast of at least 4.5', (_, { colors, tones, gradient }) => {
  // Axe cannot measure text on a gradient.
  test('for text on the gradient', () => {
    const pairs = combineColors([colors.text, colors.link, tones.alert.foreground], gradient);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('for text on cards and in inputs', () => {
    const pairs = combineColors(
      [colors.text, colors.textSecondary, colors.accent, colors.link, colors.dangerText],
      [colors.surface, colors.inputBackground],
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('for each tone on its tint and on a card', () => {
    const pairs = Object.values(tones).flatMap(({ foreground, background }) =>
      combineColors([foreground], [background, colors.surface]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('for button labels', () => {
    const pairs = combineColors([colors.onPrimary], [colors.primary, colors.danger]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});
