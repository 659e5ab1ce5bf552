// zod reports only a message for each issue, so a problem travels through it as JSON.
import type {z} from 'zod';
import {
  problem,
  type Problem,
  type ProblemCode,
  type ValuesOf,
} from '../messages/problems';

export function issue<Code extends ProblemCode>(
  code: Code,
  ...values: ValuesOf<Code>
): string {
  return JSON.stringify(problem(code, ...values));
}

/** For the issues to which a schema gives no problem of its own. */
function usualProblem(raw: z.core.$ZodRawIssue): Problem {
  if (raw.input === undefined) return problem('required');
  switch (raw.code) {
    case 'invalid_type':
      return problem('wrongType', {type: raw.expected});
    case 'invalid_value':
      return problem('notAChoice', {choices: raw.values.join(', ')});
    case 'too_small':
      return raw.minimum === 1
        ? problem('empty')
        : problem(raw.origin === 'array' ? 'tooFewItems' : 'tooShort', {
            min: Number(raw.minimum),
          });
    case 'too_big':
      return problem(raw.origin === 'array' ? 'tooManyItems' : 'tooLong', {
        max: Number(raw.maximum),
      });
    default:
      return problem('invalid');
  }
}

const MAX_PROBLEMS = 20;

/** The input as the schema makes it, or the first problem of each field. */
export function check<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): {data: Output} | {problems: Record<string, Problem>} {
  const result = schema.safeParse(input, {
    error: raw => JSON.stringify(usualProblem(raw)),
  });
  if (result.success) return {data: result.data};
  const problems: Record<string, Problem> = {};
  for (const {path, message} of result.error.issues.slice(0, MAX_PROBLEMS))
    problems[path.join('.') || 'body'] ??= JSON.parse(message) as Problem;
  return {problems};
}
