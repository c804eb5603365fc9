#!/usr/bin/env node
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { checkFileSize, readBooksFile } from '../books/src/files/backup.js';
import { ALL_TIME, profitOf } from '../books/src/money/profit.js';
import { day } from '../books/src/records/schemaParts.js';
import { stockNow } from '../books/src/stock/onHand.js';

const USAGE =
  'Usage: node tools/report.js FILE [--from YYYY-MM-DD] [--to YYYY-MM-DD] [--statement]';

function readArguments() {
  const {
    values: { statement, ...values },
    positionals,
  } = parseArgs({
    allowPositionals: true,
    options: { from: { type: 'string' }, to: { type: 'string' }, statement: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  for (const [option, value] of Object.entries(values)) {
    if (!day.safeParse(value).success) {
      throw new Error(`--${option} ${value} is not a real date in the form YYYY-MM-DD`);
    }
  }
  const period = { ...ALL_TIME, ...values };
  if (period.from > period.to) throw new Error('--from is after --to');
  return { path: positionals[0], period, statement };
}

async function statementFor(books, period) {
  const statement = await import('../books/src/money/statement.js');
  return statement.statementFigures(statement.statementOf(books, period));
}

async function report({ path, period, statement }) {
  checkFileSize(statSync(path).size);
  const books = readBooksFile(readFileSync(path).toString());
  const stockOf = stockNow(books);
  const stock = Object.fromEntries(
    books.products.map(({ id, name }) => [id, { name, ...stockOf(id) }]),
  );
  return {
    ...profitOf(books, period).totals,
    stock,
    statement: statement && (await statementFor(books, period)),
  };
}

try {
  console.log(JSON.stringify(await report(readArguments()), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
