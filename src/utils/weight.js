const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };
const MINIMUM_KILOGRAMS = 0.3;
const MAXIMUM_KILOGRAMS = 200;

export function isPlausibleWeight(weight, unit) {
  const kilograms = weight * KILOGRAMS_PER_UNIT[unit];
  return kilograms >= MINIMUM_KILOGRAMS && kilograms <= MAXIMUM_KILOGRAMS;
}

/** Returns '' when `weight` is not set. */
export function formatWeight(weight, unit) {
  return weight ? `${weight} ${unit}` : '';
}
