import { formatDay } from '@mlm/books/days';
import { formatNumber, joinParts } from '@mlm/books/format';
import { isLoan, loanOf } from '@mlm/books/loans';
import { productName } from '@mlm/books/names';
import { movementsOf, stockLookup } from '@mlm/books/stock';
import { describeCash, describeSettlement, tradeTitle } from '@mlm/books/tradeText';
import { tradeValue } from '@mlm/books/tradeValue';
import { TRADE_KINDS } from '@mlm/books/types/trade';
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
import LoanPage from './LoanPage';
import TradeLinks from './TradeLinks';
import { useTradeActions } from './useTradeActions';
import ValueTable from './ValueTable';

// A swap or a settlement.
function ExchangePage({ trade }) {
  const books = useBooks();
  const { open } = useRecordActions();
  const format = useAmountFormat();
  const loan = trade.loanId && loanOf(books, trade.loanId).trade;

  return (
    <Screen title={TRADE_KINDS[trade.kind]} actions={useTradeActions(trade)}>
      <HistoryList
        title="What moved"
        items={movementsOf('trades', trade)}
        keyOf={({ line }) => line.id}
        emptyText="No stock moved."
        renderRow={({ productId, qty, line }) => (
          <ListRow
            joined
            title={productName(books, productId)}
            subtitle={joinParts(
              qty < 0 ? 'You gave' : 'You got',
              `${format(line.unitCost)} each at cost`,
            )}
            figure={formatNumber(qty, { signed: true })}
            note={`${formatNumber(stockLookup(books)(productId).onHand)} on hand now`}
            onPress={() => open('products', { id: productId })}
          />
        )}
        below={
          <>
            {trade.lines.length > 0 && (
              <Panel tinted>
                <ValueTable value={tradeValue(trade.lines)} />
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
          <Fact label="Cash" value={describeCash(books, trade.cash)} />
          {trade.note ? <Hint>{trade.note}</Hint> : null}
        </Panel>
      </HistoryList>
    </Screen>
  );
}

// An edit can turn a swap into a loan while its page is open, so one route serves every kind.
const TradePage = ({ record }) =>
  isLoan(record) ? <LoanPage trade={record} /> : <ExchangePage trade={record} />;

export default recordPage('trades', TradePage);
