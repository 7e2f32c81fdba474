import { createHash } from 'node:crypto';

/** The same choices for the same seed. */
export function seeded(seed: string) {
  let draws = 0;
  const below = (limit: number) =>
    createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() % limit;
  const pick = <T>(items: readonly T[]) => items[below(items.length)];
  const sample = <T>(items: readonly T[], count: number) => {
    const rest = [...items];
    return Array.from(
      { length: Math.min(count, rest.length) },
      () => rest.splice(below(rest.length), 1)[0],
    );
  };
  return { below, pick, sample };
}

export type Random = ReturnType<typeof seeded>;

export const badTexts = [
  ['', ' ', '\0', 'a\0b', '\ud800', 'a\r\nb: c', '\u202e😀\u0301', '%', '%zz', '\\', `'";--`],
  ['<b>&amp;', '=1+1', '$& $1 {0}', ':* & | !(', '__proto__', 'constructor', 'null', 'NaN'],
  ['-1', '0', '1.5', '1e999', '2147483648', '9'.repeat(30), '0000-00', '9999-12'],
  ['0000-01-01', '2000-01-01', '2199-12-31', '9999-12-31', '2027-02-30'],
  ['00000000-0000-0000-0000-000000000000', 'x'.repeat(3000), '😀'.repeat(39), 'a '.repeat(99)],
].flat();

const wrongTypes = [undefined, null, true, 0, [], {}, [null], [[]], { toString: 1, length: 9 }];
const badNumbers = [-1, 0, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308];

/** The schemas that a value may have to fit. */
const optionsOf = (schema = {}) => {
  const options = schema['anyOf'] ?? schema['oneOf'] ?? schema['allOf'];
  return options ? options.flatMap(optionsOf) : [schema];
};

/** Values at and past a schema's limits, and of other types. */
function badValues(schema, valid: unknown, size: number): unknown[] {
  const { type, maxLength, maxItems, minimum, maximum, enum: choices = [] } = schema;
  const is = (name: string) => [type].flat().includes(name);
  const around = (limit?: number) => (limit === undefined ? [] : [limit, limit + 1]);
  const texts = [
    ...badTexts,
    ...[...around(maxLength), size].flatMap((length) =>
      ['x', '😀'].map((one) => one.repeat(length).slice(0, length)),
    ),
  ];
  const item = Array.isArray(valid) ? valid[0] : null;
  const fitting = Math.floor(size / JSON.stringify([item ?? null]).length);
  return [
    ...wrongTypes,
    ...choices,
    ...(is('string') ? texts : []),
    ...(is('integer') || is('number')
      ? [...badNumbers, ...around(minimum), ...around(maximum)]
      : []),
    ...(is('array')
      ? [...around(maxItems), 2].map((length) => Array(Math.min(length, fitting)).fill(item))
      : []),
    ...(is('array') ? [Array(Math.floor(size / 2)).fill(0)] : []),
  ];
}

/** The server fetches what these fields name, and a bare word would do for a host. */
export const isAddressField = (name: string) => /url|endpoint|website|domain/i.test(name);

interface Limits {
  /** Of the longest texts and lists, in bytes. */
  size: number;
  /** A stand-in's origin. Every text in an address field starts with it. */
  origin: string;
}

/** Copies of a valid value with one part of it spoiled, by its JSON Schema. */
export function spoil(
  schema,
  valid,
  limits: Limits,
  path = '',
): { what: string; value: unknown }[] {
  return optionsOf(schema).flatMap((option) => {
    const whole = badValues(option, valid, limits.size).map((bad) => {
      const value =
        typeof bad === 'string' && isAddressField(path) ? `${limits.origin}/${bad}` : bad;
      return { what: `${path} = ${String(JSON.stringify(value)).slice(0, 60)}`, value };
    });
    const items = (
      option.items && valid?.length ? spoil(option.items, valid[0], limits, `${path}.0`) : []
    ).map(({ what, value }) => ({ what, value: [value] }));
    const fields = Object.entries(option.properties ?? {}).flatMap(([name, field]) =>
      spoil(field, valid?.[name], limits, `${path}.${name}`).map(({ what, value }) => ({
        what,
        value: { ...valid, [name]: value },
      })),
    );
    return [...whole, ...items, ...fields];
  });
}

/** A text with a few stretches cut, repeated or replaced, by `pieces` among others. */
export function mutate(random: Random, original: string, pieces: string[], repeats: number) {
  let text = original;
  for (let left = 1 + random.below(4); left > 0; left--) {
    const at = random.below(text.length + 1);
    const end = at + random.below(40);
    const middle = random.pick([
      () => '',
      () => String.fromCharCode(random.below(256)),
      () => random.pick(pieces),
      () => random.pick(pieces).repeat(random.below(repeats)),
      () => text.slice(at, end).repeat(random.below(repeats)),
    ])();
    text = text.slice(0, at) + middle + (random.below(20) > 0 ? text.slice(end) : '');
  }
  return text;
}
