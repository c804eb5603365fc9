import { periodBefore, yearEarlier } from '@mlm/books/money/periods';
import { FIGURES, profitOf } from '@mlm/books/money/profit';
import { formatPeriod } from '@mlm/books/text/days';
import Fact from '../../components/Fact';
import FigureTable from '../../components/FigureTable';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';

export default function ComparisonScreen({ route }) {
  const period = route.params;
  const books = useBooks();
  const format = useAmountFormat();
  const periods = {
    Chosen: period,
    'Period before': periodBefore(period),
    'Year earlier': yearEarlier(period),
  };
  const profits = Object.values(periods).map((days) => profitOf(books, days));
  const hasTradeCash = profits.some((profit) => profit.hasTradeCash);
  const rows = Object.entries(FIGURES)
    .filter(([figure]) => figure !== 'tradeCash' || hasTradeCash)
    .map(([figure, { label }]) => ({
      label,
      cells: profits.map(({ totals }) => format(totals[figure])),
    }));

  return (
    <Screen title="Compare periods">
      <Scroll>
        <Panel tinted>
          {Object.entries(periods).map(([label, days]) => (
            <Fact key={label} label={label} value={formatPeriod(days)} />
          ))}
        </Panel>
        <Panel>
          <FigureTable labelWidth={68} columns={Object.keys(periods)} rows={rows} />
        </Panel>
      </Scroll>
    </Screen>
  );
}
