import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv, { type AnySchemaObject } from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

import type { PushedRecord } from '@/types/sync';

const MAX_DATA_BYTES = 64 * 1024;

let ajv: Ajv | undefined;

/** JSON Schema has no counterpart of OpenAPI's `nullable` beside `allOf`. */
function convertNullable(_key: unknown, value: unknown): unknown {
  const { nullable, ...schema } = Object(value) as AnySchemaObject;
  return nullable ? { anyOf: [schema, { type: 'null' }] } : value;
}

function loadSchemas(): Ajv {
  const source = readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8');
  return addFormats(new Ajv({ strict: false })).addSchema(parse(source, convertNullable), 'api');
}

function findSchemaError(pointer: string, value: unknown): string | null {
  ajv ??= loadSchemas();
  return ajv.validate(`api#/components/schemas/${pointer}`, value) ? null : ajv.errorsText();
}

function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return /[\0\uD800-\uDFFF]/u.test(value);
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.entries(value).flat().some(hasUnstorableText)
  );
}

/** Returns why `record` is invalid against `openapi.yaml`, or `null` when it is valid. */
export function findRecordError(record: PushedRecord): string | null {
  const schemaError =
    findSchemaError('PushedRecord', record) ??
    findSchemaError(`RecordDataByType/properties/${record.type}`, record.data);
  if (schemaError) return schemaError;
  if (hasUnstorableText(record)) return 'text must be valid Unicode without U+0000';
  return Buffer.byteLength(JSON.stringify(record.data)) > MAX_DATA_BYTES
    ? `data exceeds ${MAX_DATA_BYTES} bytes`
    : null;
}
