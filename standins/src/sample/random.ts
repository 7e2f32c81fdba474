export const DAY_MS = 86_400_000;

/** Days since 1970, which is what the sample's patterns are computed from. */
export const dayNumber = (day: string) => Date.parse(day) / DAY_MS;
export const dayAt = (number: number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

function mix(value: number) {
  const first = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const second = Math.imul(first ^ (first >>> 15), 0x735a2d97);
  return (second ^ (second >>> 15)) >>> 0;
}

/** The same keys always give the same numbers, so a day's data never depends on when it is read. */
export function random(...keys: number[]) {
  let state = keys.reduce((sum, key) => mix(sum + key + 0x9e3779b9), 0);
  const next = () => mix((state = (state + 0x9e3779b9) | 0)) / 2 ** 32;
  const between = (low: number, high: number) => low + next() * (high - low);
  return {
    between,
    chance: (probability: number) => next() < probability,
    /** Both ends are included. */
    whole: (low: number, high: number) => Math.floor(between(low, high + 1)),
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)] as T,
    /** Poisson, by its normal approximation where the mean is large. */
    count(mean: number) {
      if (mean > 20) {
        return Math.round(mean + Math.sqrt(mean) * 2 * (next() + next() + next() - 1.5));
      }
      const limit = Math.exp(-mean);
      let count = 0;
      for (let product = next(); product > limit; product *= next()) count++;
      return count;
    },
  };
}

export type Random = ReturnType<typeof random>;
