import { writeStatementCsv } from '@mlm/books/files/csv';
import { statementOf } from '@mlm/books/money/statement';
import {
  COSTING,
  explainFound,
  explainProfit,
  sectionsOf,
  statementText,
} from '@mlm/books/money/statementWording';
import { formatPeriod } from '@mlm/books/text/days';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useBooks } from '../../hooks/useBooks';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import StatementLine from './StatementLine';

export default function StatementScreen({ route }) {
  const books = useBooks();
  const statement = statementOf(books, route.params);
  const { period } = statement;
  const exportCsv = useCsvExport();
  const share = useShareReceipt(
    'Share statement',
    () => statementText(books, statement),
    'Statement',
  );
  const csv = {
    icon: 'file-delimited-outline',
    label: 'Export as CSV',
    onPress: () => exportCsv('statement', () => writeStatementCsv(books, statement)),
  };

  return (
    <Screen title="Statement" subtitle={formatPeriod(period)} actions={[share, csv]}>
      <Scroll>
        <Panel tinted>
          <StatementLine strong row={statement.rowOf('profitAfterStock')} period={period} />
          <Hint>{explainProfit(books, statement)}</Hint>
          <Notice tone="warn" message={explainFound(books, statement)} />
        </Panel>
        {sectionsOf(statement).map(({ title, rows, total }) => (
          <Panel key={title} title={total ? undefined : title}>
            <View>
              {total && <StatementLine strong row={total} period={period} />}
              {total && rows.length > 0 && <Divider />}
              {rows.map((row) => (
                <StatementLine key={row.key} row={row} period={period} />
              ))}
            </View>
          </Panel>
        ))}
        <Hint>{COSTING}</Hint>
      </Scroll>
    </Screen>
  );
}
