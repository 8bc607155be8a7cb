import { z } from 'zod';
import type { Permission } from '../access/roles';
import type { Topic } from '../notifications/live';

export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  permission: Permission | 'public';
  /** The path's parameters together with the query (GET, DELETE, uploads) or the JSON body. */
  input: Input;
  output: Output;
  /** Set when the body is a multipart `file`. */
  maxUploadBytes?: number;
  /** The live topics that make the answer stale. */
  follows?: readonly Topic[];
}

/** What a caller sends, what the handler receives once it is checked, and what comes back. */
export type Sent<E extends Endpoint> = z.input<E['input']>;
export type Received<E extends Endpoint> = z.output<E['input']>;
export type Answer<E extends Endpoint> = z.output<E['output']>;

export function endpoint<Input extends z.ZodType, Output extends z.ZodType>(
  method: Endpoint['method'],
  path: string,
  rest: Omit<Endpoint<Input, Output>, 'method' | 'path'>,
): Endpoint<Input, Output> {
  return { method, path, ...rest };
}

export const nothing = z.object({});

/** The output of an endpoint that answers with a file rather than JSON. */
export const download = z.custom<Download>();

export interface Download {
  contentType: string;
  body: Uint8Array | AsyncIterable<Uint8Array | string>;
  fileName?: string;
  /** Shown in the browser rather than saved. */
  inline?: boolean;
}

export function pathParameters(declared: Endpoint): string[] {
  return declared.path
    .split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1));
}

export function hasJsonBody(declared: Endpoint): boolean {
  return declared.method !== 'get' && declared.method !== 'delete' && !declared.maxUploadBytes;
}

/** Splits an input into the filled-in path and what is left for the query or the body. */
export function addressOf(
  declared: Endpoint,
  input: unknown,
): { path: string; rest: Record<string, unknown> } {
  const values = input as Record<string, unknown>;
  const inPath = pathParameters(declared);
  return {
    path: declared.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(values[name])),
    ),
    rest: Object.fromEntries(Object.entries(values).filter(([name]) => !inPath.includes(name))),
  };
}
