import { useState } from 'react';
import TypeList from '../../components/lists/TypeList';
import Segments from '../../components/Segments';
import TabScreen from '../../components/TabScreen';
import MileagePane from './MileagePane';
import SalesPane from './SalesPane';

const PANES = {
  sales: 'Sales',
  commissions: 'Commissions',
  expenses: 'Expenses',
  trips: 'Mileage',
};

const EMPTY = {
  commissions: {
    icon: 'account-group-outline',
    title: 'No commissions yet',
    message: 'Tap + to enter what the company paid you.',
  },
  expenses: {
    icon: 'receipt-text-outline',
    title: 'No expenses yet',
    message: 'Tap + to enter a business cost. Stock goes on a purchase order instead.',
  },
};

export default function MoneyScreen() {
  const [pane, setPane] = useState('sales');
  return (
    <TabScreen
      title="Money"
      subtitle="What came in and what went out"
      switcher={<Segments label="Show" options={PANES} value={pane} onChange={setPane} />}
    >
      {pane === 'sales' && <SalesPane />}
      {pane in EMPTY && (
        <TypeList key={pane} type={pane} searchLabel={`Search ${pane}`} empty={EMPTY[pane]} />
      )}
      {pane === 'trips' && <MileagePane />}
    </TabScreen>
  );
}
