import { describeLines } from '@mlm/books/records/names';
import AppText from '../../components/AppText';
import FigureTable from '../../components/FigureTable';
import Hint from '../../components/Hint';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import Lead from './Lead';

const COLUMNS = ['Given', 'Received'];

// What is owed each way, and who is ahead. `standing` is what standingWith gives.
export default function Standing({ name, standing }) {
  const books = useBooks();
  const format = useAmountFormat();
  const { theyOwe, youOwe, cashReceived, cashPaid, value, lead } = standing;
  const row = (label, given, received) => ({ label, cells: [format(given), format(received)] });

  const owedPanel = (title, { lines, cost }) => (
    <Panel
      title={title}
      subtitle={lines.length > 0 && `${format(cost)} at cost`}
      role="group"
      aria-label={title}
    >
      {lines.length > 0 ? (
        <AppText>{describeLines(books, lines, MOST_PRODUCTS)}</AppText>
      ) : (
        <Hint>Nothing</Hint>
      )}
    </Panel>
  );

  return (
    <>
      {owedPanel('They owe you', theyOwe)}
      {owedPanel('You owe them', youOwe)}
      <Panel tinted title="In all your trades">
        <FigureTable
          labelWidth={54}
          columns={COLUMNS}
          rows={[
            row('At retail', value.retail.given, value.retail.received),
            row('At cost', value.cost.given, value.cost.received),
            row('Cash', cashPaid, cashReceived),
          ]}
        />
        <Lead name={name} lead={lead} basis="Goods count at cost, with those still on loan." />
      </Panel>
    </>
  );
}

// The loans below, and the shared balance, list them all.
const MOST_PRODUCTS = 12;
