// The pieces that request and response schemas are made of.
import {z} from 'zod';
import {isDate} from '../dates';
import {DEFAULT_PAGE_SIZE, limits, type Bounds} from '../limits';
import {emailProblem, emptyIfBlank, tidyEmail, tidyLine} from '../text';
import {findZone} from '../time';
import {issue} from './issues';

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
    .min(min)
    .max(max)
    .refine(isText, issue('controlCharacters'));
}

export const line = (bounds: Bounds): z.ZodString =>
  boundedText(tidyLine, bounds);

/** Text that keeps its line breaks. */
export const paragraph = (bounds: Bounds): z.ZodString =>
  boundedText(
    text => emptyIfBlank(text.normalize('NFC').replace(/\r\n?/g, '\n').trim()),
    bounds,
  );

export function wholeNumber({min, max}: Bounds): z.ZodInt {
  const error = issue('wholeNumber', {min, max});
  return z.int(error).min(min, error).max(max, error);
}

/** Any of these switches. One that is left out stays as it is. */
export function someOf<Name extends string>(
  names: readonly Name[],
): z.ZodObject<Record<Name, z.ZodOptional<z.ZodBoolean>>> {
  return z.object(
    Object.fromEntries(
      names.map(name => [name, z.boolean().optional()]),
    ) as Record<Name, z.ZodOptional<z.ZodBoolean>>,
  );
}

export const id = z.guid(issue('uuid')).toLowerCase();

/** What a route that is declared `repeat: 'once'` takes in its body, beside its own fields. */
export const onceFields = z.object({
  id: id.optional().describe('A repeat with the same id does nothing twice'),
});

/** Enough to look an account up. */
export const anyEmail = z.string().overwrite(tidyEmail).max(limits.email.max);

export const email = anyEmail.check(({value, issues}) => {
  const found = emailProblem(value);
  if (found) issues.push({code: 'custom', message: issue(found), input: value});
});

const isPlausibleYear = (text: string): boolean =>
  text >= '1900' && text < '3000';

export const date = z
  .string()
  .trim()
  .refine(text => isDate(text) && isPlausibleYear(text), issue('date'));

export const month = z
  .string()
  .trim()
  .refine(text => date.safeParse(`${text}-01`).success, issue('month'));

export const wallClock = z
  .string()
  .trim()
  // Date libraries write a space, and zero seconds.
  .overwrite(text => text.replace(/^(.{10})[T ](.{5})(:00(\.0+)?)?$/, '$1T$2'))
  .refine(
    text =>
      date.safeParse(text.slice(0, 10)).success &&
      /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text),
    issue('localTime'),
  );

export const clockTime = z
  .string()
  .trim()
  .overwrite(text =>
    text.replace(/^(\d):/, '0$1:').replace(/^(.{5}):00$/, '$1'),
  )
  .refine(text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text), issue('clockTime'));

export const timezone = z
  .string()
  .trim()
  .max(64)
  .overwrite(name => findZone(name) ?? name)
  .refine(name => findZone(name) !== undefined, issue('timezone'));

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
      error: issue('instant'),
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
