import { chartOf } from '@mlm/books/money/chart';
import { formatMonth, formatPeriod } from '@mlm/books/text/days';
import { useMemo, useState } from 'react';
import ActionButton from '../../components/ActionButton';
import Fact from '../../components/Fact';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useToday } from '../../hooks/useToday';
import NetLine from './NetLine';

export default function NetChart({ period }) {
  const books = useBooks();
  const today = useToday();
  const format = useAmountFormat();
  const [listed, setListed] = useState(false);
  const { points, days } = useMemo(() => chartOf(books, period, today), [books, period, today]);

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
