import * as z from 'zod';
import { MAX_FILE_BYTES } from './limits.js';
import { firstBrokenSettlement } from './loanRules.js';
import { RECORD_TYPES, TYPE_NAMES } from './recordTypes.js';
import { Refusal } from './refusal.js';
import { repeatedYearProblem, unknownProductProblem } from './rules.js';
import { settingsSchema } from './settings.js';

const FORMAT = 'direct-seller-books';
const VERSION = 1;

export const writeBooksFile = (books) =>
  JSON.stringify({ format: FORMAT, version: VERSION, ...books });

// Called with the file's size, before any of it is read.
export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES) throw new Refusal('The file is over 64 MB, too large to be a backup');
}

function parseEnvelope(text) {
  const json = text.trim();
  if (json === '') throw new Refusal('The file is empty');
  let file;
  try {
    file = JSON.parse(json);
  } catch {
    if (json.startsWith('{') || json.includes(FORMAT)) {
      throw new Refusal('The file is damaged or cut short: it is not valid JSON');
    }
  }
  if (file?.format !== FORMAT) throw new Refusal('The file is not a backup from this app');
  if (Number.isInteger(file.version) && file.version > VERSION) {
    throw new Refusal(
      `The file is from a newer version of the app (format ${file.version}). Update the app first`,
    );
  }
  if (file.version !== VERSION)
    throw new Refusal('The file is damaged: it has no valid version number');
  return file;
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

function parseCollection(type, records) {
  if (!Array.isArray(records)) throw new Refusal(`The file is damaged: it has no list of ${type}`);
  const plain = RECORD_TYPES[type].schema();
  const schema = z.config().jitless ? plain : z.compile(plain);
  return records.map((record, position) => {
    const result = schema.safeParse(record);
    if (!result.success) refuseRecord(type, record, describeIssue(result.error), position);
    const { data } = result;
    // Times are ordered as text, so they all take the form that the app itself writes.
    if (data.createdAt.length !== 24) data.createdAt = new Date(data.createdAt).toISOString();
    return data;
  });
}

function checkReferences(books) {
  const ids = new Set();
  const repeated = ({ id }) => ids.size === ids.add(id).size;
  for (const type of TYPE_NAMES) {
    for (const record of books[type]) {
      const twin = repeated(record) ? record : record.lines?.find(repeated);
      const problem =
        (twin && `The id ${twin.id} is used twice`) ||
        unknownProductProblem(books, type, record) ||
        (type === 'mileageRates' && repeatedYearProblem(books, record));
      if (problem) refuseRecord(type, record, problem);
    }
  }
  const broken = firstBrokenSettlement(books);
  if (broken) refuseRecord('trades', broken.record, broken.message);
}

// The whole file is checked before any of it is used. A Refusal names the record and the cause.
export function readBooksFile(text) {
  const file = parseEnvelope(text);
  const settings = settingsSchema().safeParse(file.settings);
  if (!settings.success) throw new Refusal(`Settings: ${describeIssue(settings.error)}`);
  const books = { settings: settings.data };
  for (const type of TYPE_NAMES) books[type] = parseCollection(type, file[type]);
  checkReferences(books);
  return books;
}
