import { randomUUID } from 'node:crypto';
import { addressOf, hasJsonBody, pathParameters } from '@aplomb/domain/api/endpoint';
import { allRoutes } from '@aplomb/server/app';
import { z } from 'zod';
import { fileForm } from '../support/caller';
import { freshEmail, PASSWORD } from '../support/firm';

export const endpoints = allRoutes(null).map(({ endpoint }) => ({
  ...endpoint,
  name: `${endpoint.method.toUpperCase()} ${endpoint.path}`,
  schema: z.toJSONSchema(endpoint.input, { io: 'input', unrepresentable: 'any' }),
}));

/** What a bare `id` is, by the part of the path before it. */
const kindByPath = {
  users: 'user',
  customers: 'customer',
  sites: 'site',
  interventions: 'intervention',
  moves: 'intervention',
  materials: 'material',
  equipment: 'equipment',
  photos: 'photo',
  'report-entries': 'reportEntry',
  notes: 'note',
  files: 'file',
  reports: 'report',
  notifications: 'notification',
  inbox: 'inboxItem',
  sessions: 'session',
  absences: 'absence',
  breaks: 'break',
  'maintenance-plans': 'plan',
  instruments: 'instrument',
  'welder-qualifications': 'qualification',
  vehicles: 'vehicle',
  conflicts: 'conflict',
  defects: 'defect',
  documents: 'document',
};

const kindByField = {
  userId: 'user',
  authorId: 'user',
  technicianId: 'user',
  assignedUserId: 'user',
  customerId: 'customer',
  duplicateId: 'customer',
  exceptId: 'customer',
  siteId: 'site',
  interventionId: 'intervention',
  followsId: 'intervention',
  equipmentId: 'equipment',
  instrumentId: 'instrument',
  photoId: 'photo',
  entityId: 'customer',
  fileKey: 'file',
  imageKey: 'file',
  audioKey: 'file',
  logoKey: 'file',
  certificateKey: 'file',
};

/** Throws for an id that it does not know, so that a new endpoint cannot go untested. */
function kindOf(endpoint, field: string): string {
  const before = endpoint.path.split(`:${field}`)[0].split('/').reverse();
  const kind =
    kindByField[field] ??
    (['id', 'key'].includes(field) && before.map((part) => kindByPath[part]).find(Boolean));
  if (!kind) throw new Error(`${endpoint.name} is not covered: say what its “${field}” is.`);
  return kind;
}

const byName = {
  email: freshEmail,
  password: () => PASSWORD,
  currentPassword: () => PASSWORD,
  country: () => 'FR',
  timeZone: () => 'Europe/Paris',
  type: () => 'plumbing',
  trade: () => 'plumbing',
  jobType: () => 'toilet',
  referenceCode: () => 'REAL0622',
  lines: () => [{ desc: 'sample', qty: 1, unitPrice: 1, vatRate: 20 }],
  bounds: () => '2,48,3,49',
  accent: () => '#112233',
  durationMin: () => 30,
  end: () => '2099-01-01T00:00:00Z',
};
const byFormat = { date: '2027-01-04', 'date-time': '2027-01-04T10:00:00Z' };

const firstForm = (schema) =>
  (schema.anyOf ?? schema.oneOf) ? firstForm((schema.anyOf ?? schema.oneOf)[0]) : schema;
const isId = (schema) => firstForm(schema).format === 'uuid';

/** Keys are per company, so a new record may bear any id without touching another company's. */
function namesNewRecord({ method, path }): boolean {
  return method === 'put' ? path.endsWith('/:id') : !path.includes(':id');
}

/** The fields of an endpoint that hold an id, and so can be pointed at another company's record. */
export function idFieldsOf({ schema }): string[] {
  return Object.entries(schema.properties ?? {})
    .filter(([, field]) => JSON.stringify(field).includes('"uuid"'))
    .map(([name]) => name);
}

/** A well-formed input with the required fields and `extra`. `idOf` is given the kind and top field. */
export function sampleInput(
  endpoint,
  idOf: (kind: string, field: string) => string,
  extra?: string,
) {
  function sample(described, name: string, top: string) {
    const schema = firstForm(described);
    if (top === 'id' && namesNewRecord(endpoint)) return randomUUID();
    if (isId(schema)) return idOf(kindOf(endpoint, name), top);
    if (schema.const ?? schema.enum) return schema.const ?? schema.enum[0];
    if (name in byName) return byName[name]();
    if (schema.type === 'array') return schema.minItems ? [sample(schema.items, name, top)] : [];
    if (schema.type === 'object') {
      const wanted = Object.entries(schema.properties ?? {}).filter(([field]) =>
        [...(schema.required ?? []), extra, 'text', 'en'].includes(field),
      );
      return Object.fromEntries(
        wanted.map(([field, inner]) => [field, sample(inner, field, top || field)]),
      );
    }
    return (
      byFormat[schema.format] ??
      { string: 'sample', boolean: true }[schema.type] ??
      Math.max(1, schema.minimum ?? 1)
    );
  }
  return sample(endpoint.schema, '', '');
}

export function send(caller, endpoint, input) {
  const inPath = Object.fromEntries(
    pathParameters(endpoint).map((name) => [name, String(input[name]).toWellFormed()]),
  );
  const { path, rest } = addressOf(endpoint, { ...input, ...inPath });
  if (hasJsonBody(endpoint)) return caller.send(endpoint.method, path, rest);
  return caller.send(
    endpoint.method,
    `${path}?${new URLSearchParams(rest)}`,
    endpoint.maxUploadBytes && fileForm('name\nSample'),
  );
}
