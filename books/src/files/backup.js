import * as z from 'zod';
import { outlookOf } from '../records/actions.js';
import { conflictsOf } from '../records/check.js';
import { MAX_FILE_BYTES } from '../records/limits.js';
import { RECORD_TYPES, TYPE_NAMES } from '../records/recordTypes.js';
import { Refusal } from '../records/refusal.js';
import { settingsSchema } from '../records/settings.js';
import { turnoverProblem } from '../records/turnover.js';
import { isTooDense } from './density.js';
import { FORMAT_VERSION, upgradeBooks } from './upgrade.js';

const FORMAT = 'direct-seller-books';

const NOT_A_BACKUP = 'The file is not a backup from this app';

export const writeBooksFile = (books) =>
  JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, ...books });

// Called with the file's size, before any of it is read.
export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES) throw new Refusal('The file is over 64 MB, too large to be a backup');
}

// A backup's contents in the current format, with no record checked.
export function parseBooksFile(text) {
  // Some of a phone's file providers report no size.
  checkFileSize(text.length);
  const json = text.trim();
  if (json === '') throw new Refusal('The file is empty');
  if (isTooDense(json)) throw new Refusal(NOT_A_BACKUP);
  let file;
  try {
    file = JSON.parse(json);
  } catch {
    if (json.startsWith('{') || json.includes(FORMAT)) {
      throw new Refusal('The file is damaged or cut short: it is not valid JSON');
    }
  }
  if (file?.format !== FORMAT) throw new Refusal(NOT_A_BACKUP);
  if (Number.isInteger(file.version) && file.version > FORMAT_VERSION) {
    throw new Refusal(
      `The file is from a newer version of the app (format ${file.version}). Update the app first`,
    );
  }
  if (!Number.isInteger(file.version) || file.version < 1)
    throw new Refusal('The file is damaged: it has no valid version number');
  return upgradeBooks(file, file.version);
}

function refuseRecord(type, record, message, position) {
  const { label } = RECORD_TYPES[type];
  const shown = (value) => typeof value === 'string' && value.slice(0, 80).replace(/\s+/g, ' ');
  const clue = shown(record?.name ?? record?.date ?? record?.orderDate);
  const name = `${label} ${shown(record?.id) || `number ${position + 1}`}${clue ? ` (${clue})` : ''}`;
  throw new Refusal(`${name}: ${message}`);
}

function describeIssue({ issues: [{ path, message }] }) {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
}

// A shorter file is checked sooner than its schemas are compiled.
const LENGTH_WORTH_COMPILING = 200_000;

function parseCollection(type, records, compiles) {
  if (!Array.isArray(records)) throw new Refusal(`The file is damaged: it has no list of ${type}`);
  if (records.length === 0) return [];
  const plain = RECORD_TYPES[type].schema();
  const schema = compiles ? z.compile(plain) : plain;
  return records.map((record, position) => {
    const result = schema.safeParse(record);
    if (!result.success) refuseRecord(type, record, describeIssue(result.error), position);
    return result.data;
  });
}

function checkIds(books) {
  const ids = new Set();
  for (const type of TYPE_NAMES) {
    for (const record of books[type]) {
      for (const { id } of record.lines ? [record, ...record.lines] : [record]) {
        if (ids.size === ids.add(id).size) refuseRecord(type, record, `The id ${id} is used twice`);
      }
    }
  }
}

function checkReferences(books) {
  const outlook = outlookOf(books);
  for (const type of TYPE_NAMES) {
    for (const record of books[type]) {
      const conflicts = conflictsOf(outlook, type, record);
      if (conflicts.length > 0) refuseRecord(type, record, conflicts[0].message);
    }
  }
}

// The whole file is checked before any of it is used. A Refusal names the record and the cause.
export function readBooksFile(text) {
  const file = parseBooksFile(text);
  const settings = settingsSchema().safeParse(file.settings);
  if (!settings.success) throw new Refusal(`Settings: ${describeIssue(settings.error)}`);
  const books = { settings: settings.data };
  const compiles = !z.config().jitless && text.length > LENGTH_WORTH_COMPILING;
  for (const type of TYPE_NAMES) books[type] = parseCollection(type, file[type], compiles);
  checkIds(books);
  checkReferences(books);
  const tooLarge = turnoverProblem(books);
  if (tooLarge) throw new Refusal(tooLarge);
  return books;
}
