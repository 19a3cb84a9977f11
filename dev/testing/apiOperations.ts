import type { z } from 'zod';
import openApi from '../../server/openapi.json';
import * as schemas from '../../src/services/generated/zod.gen';

type Schemas = typeof schemas;
type SchemaValue<Name> = Name extends keyof Schemas ? z.infer<Schemas[Name]> : undefined;
// An operation that answers with a file has a path schema but no response schema.
type OperationOfSchema<Name> = Name extends `z${infer Stem}${'Path' | 'Response'}`
  ? Uncapitalize<Stem>
  : never;

/** The OpenAPI `operationId` in camel case, such as 'getCart'. */
export type Operation = OperationOfSchema<keyof Schemas>;
export type ResponseBody<Name extends Operation> = SchemaValue<`z${Capitalize<Name>}Response`>;

export interface ApiRequest<Name extends Operation> {
  path: SchemaValue<`z${Capitalize<Name>}Path`>;
  query: URLSearchParams;
  headers: Headers;
  body: SchemaValue<`z${Capitalize<Name>}Body`>;
}

const ROUTES = Object.entries(openApi.paths).flatMap(([template, operationsByMethod]) =>
  Object.entries<{ operationId: string }>(operationsByMethod).map(([method, { operationId }]) => ({
    operation: operationId.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
    method: method.toUpperCase(),
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
);

export function findSchema(operation: string, part: 'Body' | 'Response'): z.ZodType | undefined {
  const schemasByName: Record<string, z.ZodType> = schemas;
  return schemasByName[`z${operation.charAt(0).toUpperCase()}${operation.slice(1)}${part}`];
}

/** Throws if the real server has no such route, or would reject the body's shape. */
export function parseRequest(url: string, { method = 'GET', headers, body }: RequestInit) {
  const { pathname, searchParams } = new URL(url);
  const route = ROUTES.find(other => other.method === method && other.pattern.test(pathname));
  if (!route) {
    throw new Error(`server/openapi.json has no route for ${method} ${pathname}`);
  }
  const bodySchema = findSchema(route.operation, 'Body');
  return {
    operation: route.operation,
    path: route.pattern.exec(pathname)?.groups,
    query: searchParams,
    headers: new Headers(headers),
    body: typeof body === 'string' ? bodySchema?.parse(JSON.parse(body)) : undefined,
  };
}
