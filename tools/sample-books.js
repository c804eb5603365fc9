#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { writeBooksFile } from '../books/src/files/backup.js';
import { generateBooks } from './sample-books/generate.js';

const USAGE =
  'Usage: node tools/sample-books.js [--size usual|large|manyProducts] [--seed 1] [--today YYYY-MM-DD] [--format 1|2]';

try {
  const { values } = parseArgs({
    options: {
      size: { type: 'string' },
      seed: { type: 'string', default: '1' },
      today: { type: 'string' },
      format: { type: 'string' },
    },
  });
  const numbers = { seed: Number(values.seed), format: values.format && Number(values.format) };
  console.log(writeBooksFile(generateBooks({ ...values, ...numbers })));
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
