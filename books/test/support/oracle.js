// A slow, literal reading of the bookkeeping formulas. It imports nothing from the rules on
// purpose: the two agree only if both are right. Books here are plain arrays of records.
export { allows, applied } from './oracle/changes.js';
export { profit, returnsOf, saleTotal, stillToPay } from './oracle/money.js';
export { statement } from './oracle/statement.js';
export {
  expectedAt,
  hasComeIn,
  movesOf,
  onHand,
  onShelf,
  shortages,
  stock,
} from './oracle/stock.js';
export { valueAt } from './oracle/value.js';
