// The pieces that request and response schemas are made of.
import {z} from 'zod';
import {isDate} from '../dates';
import {DEFAULT_PAGE_SIZE, limits, type Bounds} from '../limits';
import {isAscii, tidyEmail, tidyLine} from '../text';
import {findZone} from '../time';

// For problems that a schema gives no words of its own.
z.config({
  customError(issue) {
    if (issue.input === undefined) return 'Is required';
    if (issue.code === 'too_small' && issue.origin === 'array')
      return issue.minimum === 1
        ? 'Must not be empty'
        : `Must have at least ${issue.minimum} items`;
    if (issue.code === 'too_big' && issue.origin === 'array')
      return `Must have at most ${issue.maximum} items`;
    return undefined;
  },
});

// Control characters and halves of surrogate pairs are not text, and PostgreSQL refuses some.
const isText = (text: string): boolean =>
  !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text);

function boundedText(
  tidy: (text: string) => string,
  {min, max}: Bounds,
): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .min(
      min,
      min === 1 ? 'Must not be empty' : `Must have at least ${min} characters`,
    )
    .max(max, `Must have at most ${max} characters`)
    .refine(isText, 'Must not contain control characters');
}

export const line = (bounds: Bounds): z.ZodString =>
  boundedText(tidyLine, bounds);

/** Text that keeps its line breaks. */
export const paragraph = (bounds: Bounds): z.ZodString =>
  boundedText(
    text => text.normalize('NFC').replace(/\r\n?/g, '\n').trim(),
    bounds,
  );

export function wholeNumber({min, max}: Bounds): z.ZodInt {
  const error = `Must be a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

export const id = z.guid('Must be a UUID').toLowerCase();

export const email = z
  .string()
  .overwrite(tidyEmail)
  .max(limits.email.max)
  .refine(isAscii, 'Must have no accents, and no letters but a to z')
  .regex(z.regexes.html5Email, 'Must be an email address');

const isPlausibleYear = (text: string): boolean =>
  text >= '1900' && text < '3000';

export const date = z
  .string()
  .trim()
  .refine(
    text => isDate(text) && isPlausibleYear(text),
    'Must be a date such as 2027-03-23',
  );

export const month = z
  .string()
  .trim()
  .refine(
    text => date.safeParse(`${text}-01`).success,
    'Must be a month such as 2027-03',
  );

export const wallClock = z
  .string()
  .trim()
  // Date libraries write a space, and zero seconds.
  .overwrite(text => text.replace(/^(.{10})[T ](.{5})(:00(\.0+)?)?$/, '$1T$2'))
  .refine(
    text =>
      date.safeParse(text.slice(0, 10)).success &&
      /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text),
    'Must be a local time such as 2027-03-23T18:00',
  );

export const timezone = z
  .string()
  .trim()
  .max(64)
  .overwrite(name => findZone(name) ?? name)
  .refine(
    name => findZone(name) !== undefined,
    'Must be a time zone such as Europe/Madrid',
  );

/** ISO 8601 lets seconds and parts of the offset be left out, and a query turns a bare + into a space. */
const inFullForm = (text: string): string =>
  text
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(
      /([-+ ])(\d\d)(?::?(\d\d))?$/,
      (_offset, sign: string, hours: string, minutes: string = '00') =>
        `${sign.trim() || '+'}${hours}:${minutes}`,
    );

/** An instant in a request, which the operation gets as milliseconds. */
export const instantInput = z
  .string()
  .overwrite(inFullForm)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Must be an instant such as 2027-03-23T17:00:00Z',
    }),
  )
  .transform(text => Date.parse(text));

/** An instant in a response. */
export const instant = z.string().meta({format: 'date-time'});

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .pipe(wholeNumber(limits.pageSize))
    .default(DEFAULT_PAGE_SIZE),
});

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({items: z.array(item), nextCursor: z.string().nullable()});
