import { formatCount, formatNumber, joinParts } from '@mlm/books/format';
import { inventoryOf } from '@mlm/books/inventory';
import Segments from '../../components/Segments';
import TabScreen from '../../components/TabScreen';
import { useBooks } from '../../hooks/useBooks';
import TradesPane from '../trades/TradesPane';
import AdjustmentsPane from './AdjustmentsPane';
import OrdersPane from './OrdersPane';
import ProductsPane from './ProductsPane';

const PANES = {
  products: 'Products',
  orders: 'Orders',
  trades: 'Trades',
  adjustments: 'Adjustments',
};

// The pane and its filter live in the route, so that Home can open overdue loans.
export default function StockScreen({ navigation, route }) {
  const { pane = 'products', filter = 'all' } = route.params ?? {};
  const { active, onHand, onOrder } = inventoryOf(useBooks());
  const filtering = { filter, onFilter: (next) => navigation.setParams({ filter: next }) };

  return (
    <TabScreen
      title="Inventory"
      subtitle={joinParts(
        formatCount(active.length, 'product'),
        `${formatNumber(onHand)} on hand`,
        `${formatNumber(onOrder)} on order`,
      )}
      switcher={
        <Segments
          label="Show"
          options={PANES}
          value={pane}
          onChange={(next) => navigation.setParams({ pane: next, filter: 'all' })}
        />
      }
    >
      {pane === 'products' && <ProductsPane {...filtering} />}
      {pane === 'orders' && <OrdersPane {...filtering} />}
      {pane === 'trades' && <TradesPane {...filtering} />}
      {pane === 'adjustments' && <AdjustmentsPane />}
    </TabScreen>
  );
}
