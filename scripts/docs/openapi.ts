import * as contract from '@hometown-tax/contract';
import type { Access, Endpoint } from '@hometown-tax/contract';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

type Json = Record<string, unknown>;

const exported = Object.entries<unknown>(contract).sort(([a], [b]) => (a < b ? -1 : 1));
const endpoints = exported.filter((entry): entry is [string, Endpoint] =>
  ['method', 'path', 'access'].every((key) => key in Object(entry[1])),
);

const securityOf: Record<Access, Json[]> = {
  anyone: [],
  guestOrDonor: [{}, { donor: [] }],
  donor: [{ donor: [] }],
  operator: [{ operator: [] }],
};

const options: Pick<z.core.ToJSONSchemaParams, 'unrepresentable' | 'override'> = {
  unrepresentable: 'any',
  override({ zodSchema, jsonSchema }) {
    // A whole number may also be sent as text, but a client should see it as a number with bounds.
    if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodNumber) {
      Object.assign(jsonSchema, { anyOf: undefined }, inputSchema(zodSchema.out));
    }
    // A format says the same as its long pattern, and every integer is a safe one.
    if (jsonSchema.format) delete jsonSchema.pattern;
    if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
    if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  },
};

function inputSchema(schema: z.ZodType): z.core.JSONSchema.JSONSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, { ...options, io: 'input' });
  return rest;
}

const uriOf = (name: string): string => `#/components/schemas/${name}`;
const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);
const asJson = (schema: unknown): Json => ({ 'application/json': { schema } });

/** Replies refer to each other by the names that the contract exports them under. */
const replyNames = z.registry<{ id: string }>();
function nameReply(schema: z.ZodType, name: string): string {
  if (!replyNames.has(schema)) replyNames.add(schema, { id: capitalised(name) });
  return uriOf(replyNames.get(schema)?.id ?? name);
}

function parametersIn(place: 'path' | 'query', schema?: z.ZodType): Json[] {
  const { properties = {}, required = [] } = schema ? inputSchema(schema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, upload }: Endpoint): Json | undefined {
  if (!upload)
    return body && { required: !body.safeParse(undefined).success, content: asJson(inputSchema(body)) };
  const content = Object.fromEntries(upload.contentTypes.map((type) => [type, {}]));
  return { required: true, description: `The file itself, of at most ${upload.maxBytes} bytes`, content };
}

function operationOf(name: string, target: Endpoint): Json {
  const { summary, access, params, query, reply, path } = target;
  return {
    operationId: name,
    summary,
    tags: [path.split('/')[1]],
    security: securityOf[access],
    parameters: [...parametersIn('path', params), ...parametersIn('query', query)],
    requestBody: requestBodyOf(target),
    responses: {
      200:
        reply === 'file'
          ? { description: 'A file', content: { '*/*': {} } }
          : { description: 'Done', content: asJson({ $ref: nameReply(reply, `${name}Reply`) }) },
      default: { description: 'Refused or failed', content: asJson({ $ref: uriOf('ErrorReply') }) },
    },
  };
}

function schemasUsedBy(paths: Json): Json {
  const { schemas } = z.toJSONSchema(replyNames, { ...options, uri: uriOf });
  const referredToIn = (json: unknown): string[] =>
    JSON.stringify(json).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
  const used = new Set(referredToIn(paths));
  const bare = (name: string): Json => ({ ...schemas[name], $schema: undefined, $id: undefined });
  for (const name of used) for (const other of referredToIn(bare(name))) used.add(other);
  return Object.fromEntries([...used].sort().map((name) => [name, bare(name)]));
}

/** The text of docs/openapi.json. */
export function openApiDocument(): string {
  for (const [name, value] of exported) {
    if (value instanceof z.ZodObject || value instanceof z.ZodEnum) nameReply(value, name);
  }
  const paths: Record<string, Json> = {};
  for (const [name, target] of endpoints.toSorted(([, a], [, b]) =>
    a.path < b.path ? -1 : Number(a.path > b.path),
  )) {
    const operations = (paths[target.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[target.method.toLowerCase()] = operationOf(name, target);
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  const document = {
    openapi: '3.1.0',
    info: { title: 'Hometown tax API', version: manifest.version },
    servers: [{ url: 'https://localhost:8443' }],
    paths,
    components: { securitySchemes: { donor: bearer, operator: bearer }, schemas: schemasUsedBy(paths) },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
