import { saving } from '@mlm/books/books';
import { sumOf } from '@mlm/books/collections';
import { formatDay } from '@mlm/books/days';
import { distributorOf } from '@mlm/books/distributors';
import { formatNumber } from '@mlm/books/format';
import { loanOf } from '@mlm/books/loans';
import { allReturned, settlementParts } from '@mlm/books/settlements';
import { movementsOf } from '@mlm/books/stock';
import { tradeSummary } from '@mlm/books/tradeText';
import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../components/ButtonRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useAction } from '../../hooks/useCommit';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToday } from '../../hooks/useToday';
import { newId, newRecordStamp } from '../../services/ids';
import OwedPanel from './OwedPanel';
import { settlingDay } from './settlementDraft';
import TradeLinks from './TradeLinks';
import { useTradeActions } from './useTradeActions';

export default function LoanPage({ trade }) {
  const books = useBooks();
  const navigation = useNavigation();
  const today = useToday();
  const act = useAction();
  const { open, edit } = useRecordActions();
  const format = useAmountFormat();
  const loan = loanOf(books, trade.id);
  const lent = trade.kind === 'lend';

  function returnAll() {
    const date = settlingDay(trade, today);
    const settlement = {
      ...newRecordStamp(),
      date,
      cash: 0,
      ...settlementParts(loan, allReturned(loan), { newId }),
    };
    const message = `This closes the loan on ${formatDay(date)}. For another day, use Settle.`;
    return act(() => saving('trades', settlement), {
      prompt: { title: 'Everything returned?', message, confirmLabel: 'Close loan' },
      done: 'Loan closed',
    });
  }

  function renderEvent(event) {
    const moved = sumOf(movementsOf('trades', event), (move) => move.qty);
    const stock =
      moved === 0 ? 'no stock moved' : `${formatNumber(moved, { signed: true })} on hand`;
    const summary = tradeSummary(books, event);
    return (
      <ListRow
        joined
        title={event === trade ? `${lent ? 'Lent' : 'Borrowed'} ${summary}` : summary}
        subtitle={formatDay(event.date)}
        figure={event.cash !== 0 && format(event.cash, { signed: true })}
        note={stock}
        onPress={() => (event === trade ? edit : open)('trades', event)}
      />
    );
  }

  return (
    <Screen
      title={`Loan ${lent ? 'to' : 'from'} ${distributorOf(books, trade).name}`}
      actions={useTradeActions(trade)}
      footer={
        loan.open && (
          <ButtonRow
            buttons={[
              {
                label: 'Settle…',
                onPress: () => navigation.navigate('SettlementForm', { loanId: trade.id }),
              },
              { label: 'All returned', kind: 'primary', onPress: returnAll },
            ]}
          />
        )
      }
    >
      <HistoryList
        title="History"
        items={[trade, ...loan.settlements].reverse()}
        keyOf={(event) => event.id}
        renderRow={renderEvent}
        below={<TradeLinks trade={trade} noun="loan" />}
      >
        <OwedPanel loan={loan} />
      </HistoryList>
    </Screen>
  );
}
