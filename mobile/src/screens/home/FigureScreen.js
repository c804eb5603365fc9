import { entriesBehind, FIGURES, profitOf } from '@mlm/books/money/profit';
import { formatPeriod } from '@mlm/books/text/days';
import { formatCount } from '@mlm/books/text/format';
import { useMemo } from 'react';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import EntryList from '../../components/lists/EntryList';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';

const EXPLANATIONS = {
  income: 'Sales, paid or not, without their tax, and commissions, less what went back.',
  costOfGoods:
    'Orders received in this period, with shipping, less credits for returns. The statement has your cost of goods sold.',
  expenses: 'Every expense, less refunds. The mileage deduction is not among them.',
  tradeCash: 'Cash received in trades, less cash paid.',
  net: 'Income, less cost of goods received and expenses, plus trade cash.',
};

// The records behind one of Home's totals.
export default function FigureScreen({ route }) {
  const { figure, from, to } = route.params;
  const period = useMemo(() => ({ from, to }), [from, to]);
  const books = useBooks();
  const format = useAmountFormat();
  const entries = useMemo(() => entriesBehind(books, figure, period), [books, figure, period]);
  const { totals } = useMemo(() => profitOf(books, period), [books, period]);
  const signed = figure === 'net' || figure === 'tradeCash';

  return (
    <Screen title={FIGURES[figure].label} subtitle={formatPeriod(period)}>
      <EntryList
        entries={entries}
        rowOf={(entry) => ({ figure: format(entry.amount, { signed }) })}
        header={
          <Panel tinted>
            <Fact
              strong
              label={`Total of ${formatCount(entries.length, 'record')}`}
              value={format(totals[figure])}
            />
            <Hint>{EXPLANATIONS[figure]}</Hint>
          </Panel>
        }
        empty={{
          icon: 'calendar-blank',
          title: 'Nothing in this period',
          message: 'Go back to choose another period.',
        }}
      />
    </Screen>
  );
}
