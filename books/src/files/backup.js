import * as z from 'zod';
import { outlookOf } from '../records/actions.js';
import { conflictsOf } from '../records/check.js';
import { MAX_FILE_BYTES } from '../records/limits.js';
import { RECORD_TYPES, TYPE_NAMES } from '../records/recordTypes.js';
import { Refusal } from '../records/refusal.js';
import { settingsSchema } from '../records/settings.js';
import { turnoverProblem } from '../records/turnover.js';
import { FORMAT_VERSION, upgradeBooks } from './upgrade.js';

const FORMAT = 'direct-seller-books';

const NOT_A_BACKUP = 'The file is not a backup from this app';

export const writeBooksFile = (books) =>
  JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, ...books });

// Called with the file's size, before any of it is read.
export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES) throw new Refusal('The file is over 64 MB, too large to be a backup');
}

// A backup has over 15 characters for each of its values, and 200 categories at the most.
const LEAST_VALUE_LENGTH = 12;
const SPARE_VALUES = 10_000;

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = [...'"\\,{['].map((mark) => mark.charCodeAt(0));

// JSON of little but brackets and commas takes many times its size in memory once it is parsed.
function isTooDense(json) {
  let values = 0;
  for (let at = 0; at < json.length; at += 1) {
    let code = json.charCodeAt(at);
    if (code === QUOTE) {
      do {
        at += code === BACKSLASH ? 2 : 1;
        code = json.charCodeAt(at);
      } while (code !== QUOTE && at < json.length);
    } else if (code === COMMA || code === BRACE || code === BRACKET) {
      values += 1;
      if (values > SPARE_VALUES + at / LEAST_VALUE_LENGTH) return true;
    }
  }
  return false;
}

function parseEnvelope(text) {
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

function parseCollection(type, records) {
  if (!Array.isArray(records)) throw new Refusal(`The file is damaged: it has no list of ${type}`);
  const plain = RECORD_TYPES[type].schema();
  const schema = z.config().jitless ? plain : z.compile(plain);
  return records.map((record, position) => {
    const result = schema.safeParse(record);
    if (!result.success) refuseRecord(type, record, describeIssue(result.error), position);
    return result.data;
  });
}

function checkReferences(books) {
  const outlook = outlookOf(books);
  const ids = new Set();
  const repeated = ({ id }) => ids.size === ids.add(id).size;
  for (const type of TYPE_NAMES) {
    for (const record of books[type]) {
      const twin = repeated(record) ? record : record.lines?.find(repeated);
      const problem =
        (twin && `The id ${twin.id} is used twice`) ||
        conflictsOf(outlook, type, record)[0]?.message;
      if (problem) refuseRecord(type, record, problem);
    }
  }
}

// The whole file is checked before any of it is used. A Refusal names the record and the cause.
export function readBooksFile(text) {
  const file = parseEnvelope(text);
  const settings = settingsSchema().safeParse(file.settings);
  if (!settings.success) throw new Refusal(`Settings: ${describeIssue(settings.error)}`);
  const books = { settings: settings.data };
  for (const type of TYPE_NAMES) books[type] = parseCollection(type, file[type]);
  checkReferences(books);
  const tooLarge = turnoverProblem(books);
  if (tooLarge) throw new Refusal(tooLarge);
  return books;
}
