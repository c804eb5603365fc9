import { writeStockCsv } from '@mlm/books/files/csv';
import { shiftDays } from '@mlm/books/money/periods';
import { itemsInOrder, statementOf } from '@mlm/books/money/statement';
import { COSTING, formatRowAmount } from '@mlm/books/money/statementWording';
import { describeLines, productName } from '@mlm/books/records/names';
import { describeRate } from '@mlm/books/records/types/mileageRate';
import { formatMiles } from '@mlm/books/records/types/trip';
import { movementTitle } from '@mlm/books/stock/timeline';
import { formatDay, formatPeriod } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';
import { useMemo } from 'react';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import CardList from '../../components/lists/CardList';
import { entryRow } from '../../components/lists/entryRow';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import { useBooks } from '../../hooks/useBooks';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useRecordActions } from '../../hooks/useRecordActions';
import { BELOW_ZERO } from '../inventory/badges';
import StatementLine from './StatementLine';

const EMPTY = {
  icon: 'calendar-blank',
  title: 'Nothing in this period',
  message: 'Go back to choose another row.',
};

// The day at whose end a row of stock is taken.
const stockDayOf = (key, { from, to }) =>
  ({ openingStock: shiftDays(from, -1), closingStock: to })[key];

const keyOf = (item, index) => String(index);

// What is behind one row of the statement: other rows, records, stock, or each year's miles.
export default function StatementRowScreen({ route }) {
  const books = useBooks();
  const { add, open } = useRecordActions();
  const exportCsv = useCsvExport();
  const { period, rowOf } = statementOf(books, route.params);
  const row = rowOf(route.params.row);
  const items = useMemo(() => itemsInOrder(row), [row]);
  const stockDay = stockDayOf(row.key, period);

  function renderRow(item) {
    const { type, record, productId, owned, year, rate } = item;
    const figure = formatRowAmount(books, row, item.amount);
    if (item.row) return <StatementLine row={item.row} period={period} amount={item.amount} />;
    if (year) {
      const subtitle = rate
        ? `${formatMiles(item.miles)} at ${describeRate(rate)}`
        : 'Set a rate in Settings';
      return (
        <ListRow
          title={String(year)}
          subtitle={subtitle}
          figure={figure}
          onPress={() => (rate ? open('mileageRates', rate) : add('mileageRates', { year }))}
        />
      );
    }
    if (!record) {
      return (
        <ListRow
          title={productName(books, productId)}
          subtitle={`${formatNumber(owned)} owned`}
          badge={owned < 0 && BELOW_ZERO}
          figure={figure}
          onPress={() => open('products', { id: productId })}
        />
      );
    }
    const units = productId && {
      title: describeLines(books, [{ productId, qty: Math.abs(item.qty) }]),
      detail: movementTitle(books, item),
    };
    return (
      <ListRow
        {...entryRow(books, item)}
        {...units}
        figure={figure}
        onPress={() => open(type, record)}
      />
    );
  }

  return (
    <Screen
      title={row.label}
      subtitle={stockDay ? `At the end of ${formatDay(stockDay)}` : formatPeriod(period)}
      actions={[
        stockDay && {
          icon: 'file-delimited-outline',
          label: 'Export as CSV',
          onPress: () => exportCsv('stock', () => writeStockCsv(books, stockDay, items)),
        },
      ]}
    >
      <CardList
        items={items}
        keyOf={keyOf}
        renderRow={renderRow}
        empty={EMPTY}
        header={
          <Panel tinted>
            <Fact strong label="Total" value={formatRowAmount(books, row, row.total)} />
            {stockDay && (
              <Hint>{`What you own is on hand, plus lent, less borrowed. ${COSTING}`}</Hint>
            )}
          </Panel>
        }
      />
    </Screen>
  );
}
