/** Keeps an exact half from rounding down through floating-point error. */
const ROUNDING_TOLERANCE = 1e-9;

export function roundHalfUp(value: number, fractionDigitCount = 0): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale + ROUNDING_TOLERANCE) / scale;
}
