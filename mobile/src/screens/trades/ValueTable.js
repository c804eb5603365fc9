import FigureTable from '../../components/FigureTable';
import { useAmountFormat } from '../../hooks/useBooks';

const COLUMNS = ['Given', 'Received', 'Difference'];

// `value` is what tradeValue gives.
export default function ValueTable({ value }) {
  const format = useAmountFormat();
  const row = (label, { given, received, difference }) => ({
    label,
    cells: [format(given), format(received), format(difference, { signed: true })],
  });
  return (
    <FigureTable
      labelWidth={54}
      columns={COLUMNS}
      rows={[row('At cost', value.cost), row('At retail', value.retail)]}
    />
  );
}
