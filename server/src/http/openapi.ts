import {
  download,
  type Endpoint,
  endpoint,
  hasJsonBody,
  nothing,
  pathParameters,
} from '@aplomb/domain/api/endpoint';
import { problemBody } from '@aplomb/domain/api/problem';
import { z } from 'zod';
import { publicRoute, type Route } from './route';

const describeApi = endpoint('get', '/openapi.json', {
  summary: 'Describe this API',
  permission: 'public',
  input: nothing,
  output: z.record(z.string(), z.unknown()),
});

const binary = { type: 'string', contentMediaType: 'application/octet-stream' };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function request(declared: Endpoint): object {
  const { properties = {}, required = [] } = jsonSchema(declared.input, 'input');
  const inPath = pathParameters(declared);
  const inBody = (name: string): boolean => hasJsonBody(declared) && !inPath.includes(name);
  const fields = Object.entries(properties);
  const parameters = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      schema,
      in: inPath.includes(name) ? 'path' : 'query',
      required: required.includes(name),
    }));

  if (declared.maxUploadBytes) {
    const schema = { type: 'object', properties: { file: binary }, required: ['file'] };
    return { parameters, requestBody: { content: { 'multipart/form-data': { schema } } } };
  }
  if (!hasJsonBody(declared)) return { parameters };
  const schema = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([name]) => inBody(name))),
    required: required.filter(inBody),
  };
  return { parameters, requestBody: { content: { 'application/json': { schema } } } };
}

function operation(declared: Endpoint): object {
  const content =
    declared.output === download
      ? { '*/*': { schema: binary } }
      : { 'application/json': { schema: jsonSchema(declared.output, 'output') } };
  return {
    summary: declared.summary,
    tags: [declared.path.split('/')[1]],
    'x-permission': declared.permission,
    security: declared.permission === 'public' ? [] : [{ token: [] }],
    ...request(declared),
    responses: {
      200: { description: 'Done', content },
      default: { $ref: '#/components/responses/problem' },
    },
  };
}

function describe(endpoints: Endpoint[], publicUrl: string): Record<string, unknown> {
  const paths: Record<string, object> = {};
  for (const declared of endpoints) {
    const path = declared.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [declared.method]: operation(declared) };
  }
  const content = { 'application/problem+json': { schema: jsonSchema(problemBody, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Aplomb', version: '1.0.0' },
    servers: [{ url: `${publicUrl}/api` }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { problem: { description: 'Refused', content } },
    },
  };
}

export function openApiRoute(routes: Route[]): Route {
  const endpoints = [...routes.map((route) => route.endpoint), describeApi];
  let description: Record<string, unknown> | undefined;
  return publicRoute(
    describeApi,
    async ({ services }) => (description ??= describe(endpoints, services.settings.PUBLIC_URL)),
  );
}
