import {onceFields} from '@group-fitness/domain/api/fields';
import type {Access} from '@group-fitness/domain/api/route';
import {ERRORS} from '@group-fitness/domain/messages/all';
import {PROBLEMS} from '@group-fitness/domain/messages/problems';
import {FEATURE_PLANS} from '@group-fitness/domain/plans';
import {API_PREFIX} from '@group-fitness/domain/protocol';
import {jsonSchemaOf, routeTable, type RouteEntry} from './routeTable';

function describeAccess(access: Access): string {
  if (access === 'public') return 'Anyone may call it.';
  if (access === 'signedIn') return 'Needs a sign-in.';
  const plan = access.feature
    ? `, in a tribe on ${FEATURE_PLANS[access.feature]} or above`
    : '';
  return `Needs \`${access.needs}\`${access.orSelf ? " or the row's own person" : ''}${plan}.`;
}

const json = (schema: object): object => ({'application/json': {schema}});
const BYTES = {type: 'string', format: 'binary'};

function requestBodyOf({body, upload, repeat}: RouteEntry): object | undefined {
  if (repeat === 'once') {
    const own = jsonSchemaOf(body ?? onceFields, 'input');
    const properties = {
      ...jsonSchemaOf(onceFields, 'input').properties,
      ...own.properties,
    };
    return {required: body !== undefined, content: json({...own, properties})};
  }
  if (!upload)
    return body && {required: true, content: json(jsonSchemaOf(body, 'input'))};
  const schema = {
    type: 'object',
    required: [upload],
    properties: {[upload]: BYTES},
  };
  return {required: true, content: {'multipart/form-data': {schema}}};
}

/** A repeated check-in is refused instead. */
const answersRepeats = ({status, repeat, route}: RouteEntry): boolean =>
  status === 201 &&
  repeat !== 'never' &&
  route !== 'POST /classes/:id/check-ins';

/** Such as `postClassesByIdCheckIns`. */
function operationIdOf({method, path}: RouteEntry): string {
  return (method.toLowerCase() + path.replaceAll(':', 'by-')).replace(
    /[/-](\w)/g,
    (_, letter: string) => letter.toUpperCase(),
  );
}

function operationOf(entry: RouteEntry): object {
  const query = entry.query && jsonSchemaOf(entry.query, 'input');
  const content = entry.produces
    ? {
        [entry.produces]: {
          schema: entry.holds ? jsonSchemaOf(entry.holds, 'output') : BYTES,
        },
      }
    : entry.response && json(jsonSchemaOf(entry.response, 'output'));
  return {
    operationId: operationIdOf(entry),
    tags: [entry.area],
    summary: entry.summary,
    description: describeAccess(entry.access),
    security: entry.access === 'public' ? [] : [{bearer: []}],
    parameters: [
      ...[...entry.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: {type: 'string'},
      })),
      ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query?.required?.includes(name) ?? false,
        schema,
      })),
    ],
    requestBody: requestBodyOf(entry),
    responses: {
      [entry.successStatus]: {description: 'Done', content},
      ...(answersRepeats(entry) && {
        200: {description: 'Done before', content},
      }),
      default: {
        description: 'Refused',
        content: json({$ref: '#/components/schemas/Error'}),
      },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const entry of routeTable) {
    (paths[entry.path.replace(/:(\w+)/g, '{$1}')] ??= {})[
      entry.method.toLowerCase()
    ] = operationOf(entry);
  }
  const codes = Object.entries(ERRORS).map(
    ([code, {status, message}]) => `- \`${code}\` (${status}): ${message}`,
  );
  return {
    openapi: '3.0.3',
    info: {title: 'Group Fitness API', version: '1'},
    servers: [{url: API_PREFIX}],
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      schemas: {
        Error: {
          type: 'object',
          required: ['code', 'message'],
          properties: {
            code: {
              type: 'string',
              enum: Object.keys(ERRORS),
              description: codes.join('\n'),
            },
            message: {type: 'string'},
            fields: {type: 'object', additionalProperties: {type: 'string'}},
            problems: {
              type: 'object',
              additionalProperties: {
                type: 'object',
                required: ['code'],
                properties: {
                  code: {type: 'string', enum: Object.keys(PROBLEMS)},
                  values: {type: 'object'},
                },
              },
            },
          },
        },
      },
    },
  };
}
