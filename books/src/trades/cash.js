import { sumOf } from '../collections.js';
import { formatAmount } from '../text/format.js';

export const describeCash = (books, cash) =>
  cash === 0
    ? 'no cash'
    : `${formatAmount(Math.abs(cash), books.settings.currency)} ${cash > 0 ? 'received' : 'paid'}`;

// Cash for a lend is received, and for a borrow it is paid.
export const asCashFor = (loanTrade, amount) => (loanTrade.kind === 'lend' ? amount : 0 - amount);

export const cashOfAll = (trades) => sumOf(trades, (trade) => trade.cash);

// The question to ask about cash that is odd, for the reason in `message`.
export const confirmingCash = (books, cash, message) => ({
  title: `Save with ${describeCash(books, cash)}?`,
  message,
  confirmLabel: 'Save anyway',
});
