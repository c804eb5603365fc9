import { formatDay } from '@mlm/books/text/days';
import { cashOfAll, describeCash } from '@mlm/books/trades/cash';
import { loanOf } from '@mlm/books/trades/loans';
import { tradeGroupOf } from '@mlm/books/trades/settleUp';
import { describeSettlement, tradeSummary, tradeTitle } from '@mlm/books/trades/wording';
import AppText from '../../components/AppText';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useTradeActions } from '../../hooks/useTradeActions';
import TradeLinks from './TradeLinks';

// A settling up, whichever of its settlements `trade` is.
export default function SettleUpPage({ trade }) {
  const books = useBooks();
  const { open } = useRecordActions();
  const settlements = tradeGroupOf(books, trade);

  function renderRow(part) {
    const loan = loanOf(books, part.loanId).trade;
    return (
      <ListRow
        joined
        title={describeSettlement(books, part)}
        subtitle={`${loan.kind === 'lend' ? 'Lent' : 'Borrowed'} ${formatDay(loan.date)}`}
        onPress={() => open('trades', loan)}
      />
    );
  }

  return (
    <Screen title="Settling up" actions={useTradeActions(trade)}>
      <HistoryList
        title="Loans"
        items={settlements}
        keyOf={(part) => part.id}
        renderRow={renderRow}
        below={<TradeLinks trade={trade} noun="settling up" />}
      >
        <Panel title={tradeTitle(books, trade)} subtitle={formatDay(trade.date)}>
          <AppText>{tradeSummary(books, trade)}</AppText>
          <Fact label="Cash" value={describeCash(books, cashOfAll(settlements))} />
          <Hint>No stock moved.</Hint>
          {trade.note ? <Hint>{trade.note}</Hint> : null}
        </Panel>
      </HistoryList>
    </Screen>
  );
}
