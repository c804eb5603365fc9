import { formatMonth, formatPeriod } from '@mlm/books/days';
import { chartPeriod, monthsOf } from '@mlm/books/periods';
import { netByMonth } from '@mlm/books/profit';
import { useMemo, useState } from 'react';
import ActionButton from '../../components/ActionButton';
import Fact from '../../components/Fact';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import NetLine from './NetLine';

// More points than this cannot be told apart on a phone.
const MOST_MONTHS = 60;

export default function NetChart({ period }) {
  const books = useBooks();
  const format = useAmountFormat();
  const [listed, setListed] = useState(false);
  const { points, days } = useMemo(() => {
    const { from, to } = chartPeriod(period);
    const months = monthsOf({ from, to }).slice(-MOST_MONTHS);
    const charted = { from: from > months[0] ? from : months[0], to };
    const nets = netByMonth(books, charted);
    return {
      days: charted,
      points: months.map((month) => ({ month, net: nets.get(month.slice(0, 7)) ?? 0 })),
    };
  }, [books, period]);

  return (
    <Panel title="Net by month" subtitle={formatPeriod(days)}>
      <NetLine points={points} format={format} />
      {listed &&
        points.map(({ month, net }) => (
          <Fact
            key={month}
            label={formatMonth(month)}
            value={format(net)}
            tone={net < 0 ? 'bad' : 'text'}
          />
        ))}
      <ActionButton
        kind="text"
        label={listed ? 'Hide values' : 'Show values'}
        onPress={() => setListed(!listed)}
      />
    </Panel>
  );
}
