import { productName } from '@mlm/books/records/names';
import { TRADE_KINDS } from '@mlm/books/records/types/trade';
import { stockLookup } from '@mlm/books/stock/onHand';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { describeCash } from '@mlm/books/trades/cash';
import { distributorOf } from '@mlm/books/trades/distributors';
import { isLoan, loanOf } from '@mlm/books/trades/loans';
import { leadOf, movedLines, valueOfTrade } from '@mlm/books/trades/value';
import { describeSettlement, tradeTitle } from '@mlm/books/trades/wording';
import AppText from '../../components/AppText';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import LinkRow from '../../components/LinkRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import { recordPage } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useTradeActions } from '../../hooks/useTradeActions';
import Lead from './Lead';
import LoanPage from './LoanPage';
import SettleUpPage from './SettleUpPage';
import TradeLinks from './TradeLinks';
import ValueTable from './ValueTable';

// A swap or a settlement.
function ExchangePage({ trade }) {
  const books = useBooks();
  const { open } = useRecordActions();
  const format = useAmountFormat();
  const moved = movedLines(books, trade);
  const value = valueOfTrade(books, trade);
  const loan = trade.loanId && loanOf(books, trade.loanId).trade;

  return (
    <Screen title={TRADE_KINDS[trade.kind]} actions={useTradeActions(trade)}>
      <HistoryList
        title="What moved"
        items={moved}
        keyOf={(line) => line.id ?? line.productId}
        emptyText="No stock moved."
        renderRow={({ productId, qty, direction, unitCost }) => (
          <ListRow
            joined
            title={productName(books, productId)}
            subtitle={joinParts(
              direction === 'out' ? 'You gave' : 'You got',
              `${format(unitCost)} each at cost`,
            )}
            figure={formatNumber(direction === 'out' ? -qty : qty, { signed: true })}
            note={`${formatNumber(stockLookup(books)(productId).onHand)} on hand now`}
            onPress={() => open('products', { id: productId })}
          />
        )}
        below={
          <>
            {moved.length > 0 && (
              <Panel tinted>
                <ValueTable value={value} />
                {!loan && trade.cash !== 0 && (
                  <Lead
                    name={distributorOf(books, trade).name}
                    lead={leadOf(value, trade.cash)}
                    basis="Goods count at cost, in this swap alone."
                  />
                )}
              </Panel>
            )}
            {loan && (
              <LinkRow
                icon="handshake-outline"
                title={`Loan of ${formatDay(loan.date)}`}
                onPress={() => open('trades', loan)}
              />
            )}
            <TradeLinks trade={trade} noun={trade.kind} />
          </>
        }
      >
        <Panel title={tradeTitle(books, trade)} subtitle={formatDay(trade.date)}>
          {loan && <AppText>{describeSettlement(books, trade, Infinity)}</AppText>}
          <Fact label="Cash" value={trade.cash !== 0 && describeCash(books, trade.cash)} />
          {trade.note ? <Hint>{trade.note}</Hint> : null}
        </Panel>
      </HistoryList>
    </Screen>
  );
}

// An edit can turn a swap into a loan while its page is open, so one route serves every kind.
function TradePage({ record }) {
  if (isLoan(record)) return <LoanPage trade={record} />;
  return record.settleUpId ? <SettleUpPage trade={record} /> : <ExchangePage trade={record} />;
}

export default recordPage('trades', TradePage);
