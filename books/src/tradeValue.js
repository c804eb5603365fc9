import { sumOf } from './collections.js';

export const linesGoing = (lines, direction) =>
  lines.filter((line) => line.direction === direction);

function valueAt(lines, price) {
  const worth = (direction) =>
    sumOf(linesGoing(lines, direction), (line) => line.qty * line[price]);
  const given = worth('out');
  const received = worth('in');
  return { given, received, difference: received - given };
}

export const tradeValue = (lines) => ({
  cost: valueAt(lines, 'unitCost'),
  retail: valueAt(lines, 'unitRetail'),
});

// The cash that evens a swap at cost: whoever gets the greater value pays.
export const evenCash = (lines) => 0 - valueAt(lines, 'unitCost').difference;
