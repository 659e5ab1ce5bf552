import type {RouteSpec} from '@group-fitness/domain/api/route';
import {routesByArea, type Route} from '@group-fitness/domain/api/routes';
import {z} from 'zod';

export type RouteEntry = RouteSpec & {
  route: Route;
  area: string;
  method: string;
  path: string;
  successStatus: number;
};

export const routeTable: RouteEntry[] = Object.entries(routesByArea).flatMap(
  ([area, routes]) =>
    Object.entries<RouteSpec>(routes).map(([route, spec]) => {
      const [method, path] = route.split(' ') as [string, string];
      const successStatus =
        spec.status ?? ((spec.response ?? spec.produces) ? 200 : 204);
      return {
        ...spec,
        route: route as Route,
        area,
        method,
        path,
        successStatus,
      };
    }),
);

/** OpenAPI 3.0's `nullable` also spares the serialiser from validating each `anyOf`. */
export function jsonSchemaOf(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, {target: 'openapi-3.0', io});
}
