// Seeded input for any schema of the route table: valid, and valid but for one value.
import fc from 'fast-check';
import {jsonSchemaOf} from '../../src/platform/http/routeTable';

/** One of each form that a field of text can ask for, around the test world's clock. */
const FORMS = [
  'Dance fitness',
  'Yoga',
  '45',
  'EUR',
  '2027-03',
  '2027-03-09',
  '2027-03-10T18:00',
  '2027-03-09T11:00:00Z',
  'Europe/Madrid',
  'new@example.com',
  'https://music.example/mix',
];
const cursor = text => Buffer.from(text).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

export const AWKWARD = [
  null,
  true,
  [],
  {},
  [null],
  {toString: 1},
  0,
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x\udfff',
  '😀'.repeat(30),
  `'"\\%_; --`,
  'constructor',
  '__proto__',
  'x'.repeat(3000),
  '9'.repeat(30),
  ID,
  '1900-01',
  '1900-01-01',
  '2999-12',
  '2999-12-31',
  '1900-01-01T00:00',
  '2999-12-31T23:59',
  '2027-03-28T02:30',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  'Pacific/Kiritimati',
  cursor(`${ID} ${'9'.repeat(15)}`),
  cursor(`${ID} a\0b`),
];

/** A copy with `value` at `path`. */
function withValue(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(input) ? [...input] : {...input};
  copy[key] = withValue(input?.[key], rest, value);
  return copy;
}

const pathsOf = input =>
  input !== null && typeof input === 'object'
    ? Object.keys(input).flatMap(key => [
        [key],
        ...pathsOf(input[key]).map(path => [key, ...path]),
      ])
    : [];

/** `realId(name)` gives a row's id for a field of that name, if there is one. */
export function inputMaker(seed, realId) {
  const draw = arbitrary => fc.sample(arbitrary, {seed: seed++, numRuns: 1})[0];
  const pick = items => items[draw(fc.noBias(fc.nat(items.length - 1)))];

  function sample(shape, name) {
    const choices = shape.anyOf ?? shape.oneOf;
    if (choices) return sample(pick(choices), name);
    if (shape.enum) return pick(shape.enum);
    if (shape.properties)
      return Object.fromEntries(
        Object.entries(shape.properties)
          .filter(([key]) => shape.required?.includes(key) || pick([0, 1, 1]))
          .map(([key, field]) => [key, sample(field, key)]),
      );
    if (shape.items)
      return Array.from({length: shape.minItems || 1}, () =>
        sample(shape.items, name),
      );
    if (shape.type === 'boolean') return pick([true, false]);
    if (shape.type === 'integer' || shape.type === 'number')
      return Math.max(shape.minimum ?? 0, 0) + pick([0, 1]);
    if (shape.format === 'uuid')
      return realId(name) ?? draw(fc.noBias(fc.uuid()));
    return name === 'cursor' ? undefined : pick(FORMS);
  }

  /** JSON Schema hides most rules, so whatever the schema refuses is drawn again. */
  function valid(schema) {
    if (!schema) return undefined;
    const shape = jsonSchemaOf(schema, 'input');
    let input = sample(shape);
    for (let attempt = 0; attempt < 100; attempt++) {
      const {error} = schema.safeParse(input);
      if (!error) break;
      const other = sample(shape);
      for (const {path} of error.issues)
        input = withValue(
          input,
          path,
          path.reduce((part, key) => part?.[key], other),
        );
    }
    return input;
  }

  /** Every awkward value in every place where the schema lets it reach the handler, and a few where it does not. */
  function nearlyValid(schema, input) {
    if (!schema) return [];
    const fields = Object.keys(jsonSchemaOf(schema, 'input').properties ?? {});
    const paths = [
      ...fields.map(key => [key]),
      ...pathsOf(input).filter(path => path.length > 1),
    ];
    const all = paths.flatMap(path =>
      AWKWARD.map(value => {
        // A repeated id would be answered without a look at the rest.
        const fresh = input.id
          ? {...input, id: draw(fc.noBias(fc.uuid()))}
          : input;
        return withValue(fresh, path, value);
      }),
    );
    return [
      ...all.filter(each => schema.safeParse(each).success),
      pick(all),
      pick(all),
    ];
  }

  return {draw, pick, valid, nearlyValid};
}
