import { byId } from './collections.js';
import { distributorOf } from './distributors.js';
import { formatAmount, joinParts } from './format.js';
import { describeLines, productName } from './names.js';
import { splitSettlement } from './settlements.js';
import { linesGoing } from './tradeValue.js';

const TITLES = { swap: 'Swap with', lend: 'Lent to', borrow: 'Borrowed from' };

export function tradeTitle(books, trade) {
  const { name } = distributorOf(books, trade);
  if (trade.kind !== 'settlement') return `${TITLES[trade.kind]} ${name}`;
  const { instead, rest } = splitSettlement(trade);
  if (instead.length > 0 || rest.length > 0) return `Settled with ${name}`;
  return `Returned ${byId(books.trades).get(trade.loanId).kind === 'lend' ? 'by' : 'to'} ${name}`;
}

export const describeCash = (books, cash) =>
  cash === 0
    ? ''
    : `${formatAmount(Math.abs(cash), books.settings.currency)} ${cash > 0 ? 'received' : 'paid'}`;

// "1 Pink returned · 1 Plum in place of 1 Pink"
export function describeSettlement(books, settlement, most) {
  const { returned, instead, rest } = splitSettlement(settlement);
  const list = (lines) => describeLines(books, lines, most);
  const describeRest = () => {
    if (rest.length === 0) return instead.length > 0 && `${list(instead)} as well`;
    if (instead.length > 0) {
      return `${list(instead)}${settlement.cash === 0 ? '' : ' and cash'} in place of ${list(rest)}`;
    }
    return settlement.cash === 0 ? `${list(rest)} written off` : `Cash for ${list(rest)}`;
  };
  return joinParts(returned.length > 0 && `${list(returned)} returned`, describeRest());
}

// What moved, in one line.
export function tradeSummary(books, trade) {
  if (trade.kind === 'settlement') return describeSettlement(books, trade);
  if (trade.kind !== 'swap') return describeLines(books, trade.lines);
  const side = (verb, direction) => {
    const lines = linesGoing(trade.lines, direction);
    return lines.length > 0 && `${verb} ${describeLines(books, lines)}`;
  };
  return joinParts(side('Gave', 'out'), side('Got', 'in'));
}

export function tradeSearchFields(books, trade) {
  const products = [...trade.lines, ...(trade.clears ?? [])].map((line) =>
    productName(books, line.productId),
  );
  return [distributorOf(books, trade).name, ...products, trade.note];
}
