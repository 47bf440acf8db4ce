// The format of both the data file and the backup file. See docs/formats.md.
import * as v from 'valibot';
import { SCHEMA_VERSION } from '../model';
import { appDataSchema } from '../schemas/records';
import { assertIntegrity } from './integrity';
import InvalidDataError from './InvalidDataError';

export const MAX_BACKUP_MEGABYTES = 50;

const LEADING_BOM = /^\uFEFF/;

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1000 * 1000) {
    throw new InvalidDataError('fileTooLarge', { value: byteCount });
  }
}

export function serializeAppData(appData) {
  return JSON.stringify(appData);
}

function parseJson(text) {
  try {
    return JSON.parse(text.replace(LEADING_BOM, ''));
  } catch {
    throw new InvalidDataError('invalidJson');
  }
}

function convertSchemaIssue(issue) {
  const [collection, ...keys] = (issue.path ?? []).map(
    pathItem => pathItem.key,
  );
  if (keys.length === 0) {
    return new InvalidDataError('unknownFormat', { collection });
  }
  return new InvalidDataError(
    issue.input === undefined ? 'missingField' : 'invalidValue',
    {
      collection,
      index: keys.find(key => typeof key === 'number'),
      field: keys.find(key => typeof key === 'string'),
      value: getPrimitiveOrUndefined(issue.path[keys.length].value),
    },
  );
}

// An object is omitted from error details because it can be nested too deeply to serialize.
function getPrimitiveOrUndefined(value) {
  return typeof value === 'object' ? undefined : value;
}

/** Returns validated, normalized appData, or throws InvalidDataError. */
export function parseAppData(text) {
  const json = parseJson(text);
  const schemaVersion = json?.preferences?.schemaVersion;
  if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) {
    throw new InvalidDataError('newerVersion', { value: schemaVersion });
  }
  const result = v.safeParse(appDataSchema, json, { abortEarly: true });
  if (!result.success) {
    throw convertSchemaIssue(result.issues[0]);
  }
  assertIntegrity(result.output);
  return result.output;
}
