import { sumOf } from '@mlm/books/collections';
import { saving } from '@mlm/books/records/actions';
import { groupOf } from '@mlm/books/records/recordTypes';
import { movementsIn } from '@mlm/books/stock/movements';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { cashOfAll } from '@mlm/books/trades/cash';
import { distributorOf } from '@mlm/books/trades/distributors';
import { loanOf } from '@mlm/books/trades/loans';
import { returningAll } from '@mlm/books/trades/settlements';
import { describeSettlement, tradeSummary } from '@mlm/books/trades/wording';
import { useNavigation } from '@react-navigation/native';
import ButtonRow from '../../components/ButtonRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useAction } from '../../hooks/useCommit';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToday } from '../../hooks/useToday';
import { useTradeActions } from '../../hooks/useTradeActions';
import { newRecordStamp } from '../../services/ids';
import OwedPanel from './OwedPanel';
import TradeLinks from './TradeLinks';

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
    const settlement = returningAll(loan, newRecordStamp(), today);
    const message = `This closes the loan on ${formatDay(settlement.date)}. For another day, use Settle.`;
    return act(() => saving('trades', settlement), {
      prompt: { title: 'Everything returned?', message, confirmLabel: 'Close loan' },
      done: 'Loan closed',
    });
  }

  function renderEvent(event) {
    const moved = sumOf(movementsIn(books, 'trades', event), (move) => move.qty);
    const stock =
      moved === 0 ? 'no stock moved' : `${formatNumber(moved, { signed: true })} on hand`;
    const summary = event === trade ? tradeSummary(books, trade) : describeSettlement(books, event);
    const group = groupOf(books, 'trades', event);
    const cash = cashOfAll(group);
    return (
      <ListRow
        joined
        title={event === trade ? `${lent ? 'Lent' : 'Borrowed'} ${summary}` : summary}
        subtitle={joinParts(formatDay(event.date), event.settleUpId && 'Settled up')}
        detail={
          cash !== 0 &&
          group.length > 1 &&
          `The cash is for ${formatNumber(group.length)} loans together`
        }
        figure={cash !== 0 && format(cash, { signed: true })}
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
