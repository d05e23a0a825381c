/** The curves that a chart draws, each with its z-score. */
export const CURVES = [
  { percentile: 3, z: -1.880793608 },
  { percentile: 15, z: -1.036433389 },
  { percentile: 50, z: 0 },
  { percentile: 85, z: 1.036433389 },
  { percentile: 97, z: 1.880793608 },
];

// Past this, the share differs from 0 or 1 by less than a billionth.
const FAR_Z = 6;

/** The share of a normal distribution that lies below `z`, by its Taylor series. */
export function normalCdf(z) {
  if (Math.abs(z) > FAR_Z) return Number(z > 0);
  let sum = 0;
  for (let term = z, n = 3; Math.abs(term) > Number.EPSILON; n += 2) {
    sum += term;
    term *= (z * z) / n;
  }
  return 0.5 + (sum * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI);
}

// Both take one day's row of a WHO table. None of those has an L of zero.

export const valueAtZ = ([l, m, s], z) => m * (1 + l * s * z) ** (1 / l);

export const percentileOf = ([l, m, s], value) =>
  Math.round(100 * normalCdf(((value / m) ** l - 1) / (l * s)));
