import Papa from 'papaparse';
import { sumOf } from '../../src/collections.js';

export function readCsv(text) {
  const { data, errors } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

// In the column's smallest unit, since every cell of a column has the same decimals.
export const sumOfColumn = (rows, column) =>
  sumOf(rows, (row) => Number(row[column].replace('.', '')));
