const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a number with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  return DECIMAL.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
