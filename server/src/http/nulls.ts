import type { Endpoint } from '@aplomb/domain/api/endpoint';
import { z } from 'zod';

type Schema = z.core.$ZodType;

// What a null may stand for. The first that the field accepts is taken; undefined leaves it out.
const inNewRecord = [null, undefined, ''];
const meaningsByMethod: Partial<Record<Endpoint['method'], unknown[]>> = {
  put: [null, '', undefined],
  // Never left out: a request to empty what cannot be empty is refused rather than ignored.
  patch: [null, '', []],
};

function shapeOf(schema: Schema): Schema {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    return shapeOf(schema.unwrap());
  return schema instanceof z.ZodPipe ? shapeOf(schema.in) : schema;
}

function replaceNulls(schema: Schema, value: unknown, meanings: unknown[] = inNewRecord): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const expected = shapeOf(schema);
  if (Array.isArray(value))
    return expected instanceof z.ZodArray
      ? value.map((item) => replaceNulls(expected.element, item))
      : value;
  if (!(expected instanceof z.ZodObject)) return value;

  const fields: Record<string, unknown> = { ...value };
  for (const [name, field] of Object.entries<Schema>(expected.shape)) {
    const given = fields[name];
    const accepted = given === null ? meanings.filter((it) => z.safeParse(field, it).success) : [];
    fields[name] = accepted.length > 0 ? accepted[0] : replaceNulls(field, given);
  }
  return Object.fromEntries(Object.entries(fields).filter(([, given]) => given !== undefined));
}

/** Programs write null for anything empty. Each becomes its field's own way of saying so. */
export function readNulls({ input, method }: Endpoint, body: unknown): unknown {
  return replaceNulls(input, body, meaningsByMethod[method]);
}
