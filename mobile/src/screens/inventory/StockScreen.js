import { inventoryOf } from '@mlm/books/stock/inventory';
import { formatCount, formatNumber, joinParts } from '@mlm/books/text/format';
import { useState } from 'react';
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

// The pane and its filter live in the route, so that Home can open overdue loans. It asks for them
// `fresh`, without the last search.
export default function StockScreen({ navigation, route }) {
  const { pane: named, filter = 'all', fresh } = route.params ?? {};
  const pane = Object.hasOwn(PANES, named) ? named : 'products';
  const { active, onHand, onOrder } = inventoryOf(useBooks());
  const [byOnHand, setByOnHand] = useState(false);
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
      {pane === 'products' && (
        <ProductsPane {...filtering} byOnHand={byOnHand} onSort={setByOnHand} />
      )}
      {pane === 'orders' && <OrdersPane {...filtering} />}
      {pane === 'trades' && <TradesPane {...filtering} fresh={fresh} />}
      {pane === 'adjustments' && <AdjustmentsPane />}
    </TabScreen>
  );
}
