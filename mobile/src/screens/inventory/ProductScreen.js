import { orderType } from '@mlm/books/records/types/order';
import { isCount } from '@mlm/books/stock/movements';
import { openOrdersOf, stockLookup } from '@mlm/books/stock/onHand';
import { quantitiesOf } from '@mlm/books/stock/quantities';
import { daysBelowZero, historyOf, movementTitle, timelineOf } from '@mlm/books/stock/timeline';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { useMemo } from 'react';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import Fact from '../../components/Fact';
import LinkGroup from '../../components/LinkGroup';
import LinkRow from '../../components/LinkRow';
import { unpaidBadge } from '../../components/lists/entryRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import { recordPage } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { recordActionsOf, useRecordActions } from '../../hooks/useRecordActions';
import { BELOW_ZERO, productBadge } from './badges';
import StockButtons from './StockButtons';
import StockCounts from './StockCounts';

function ProductPage({ record: product }) {
  const books = useBooks();
  const actions = useRecordActions();
  const format = useAmountFormat();
  const stock = stockLookup(books)(product.id);
  const history = useMemo(() => historyOf(books, product.id).reverse(), [books, product.id]);
  const belowZero = new Set(daysBelowZero(timelineOf(books, product.id)));
  const badge = productBadge(product, stock.onHand);

  return (
    <Screen
      title="Product"
      actions={recordActionsOf(actions, 'products', product)}
      footer={
        product.archived ? (
          <ActionButton
            kind="primary"
            label="Restore product"
            onPress={() => actions.setArchived(product, false)}
          />
        ) : (
          <StockButtons product={product} />
        )
      }
    >
      <HistoryList
        title="Movements"
        items={history}
        keyOf={(move, index) => String(history.length - index)}
        emptyText="None yet. Receive an order, or use Count in Inventory to enter what you already have."
        renderRow={(move) => (
          <ListRow
            joined
            title={movementTitle(books, move)}
            subtitle={formatDay(move.date)}
            detail={move.record.note}
            badge={belowZero.has(move) ? BELOW_ZERO : unpaidBadge(books, move.record)}
            figure={(move.isOpening || !isCount(move)) && formatNumber(move.qty, { signed: true })}
            note={`${formatNumber(move.balance)} left`}
            onPress={() => actions.open(move.type, move.record)}
          />
        )}
      >
        <Panel
          title={product.name}
          subtitle={product.sku && `SKU ${product.sku}`}
          aside={badge && <Badge {...badge} />}
        >
          <StockCounts stock={stock} />
        </Panel>
        {stock.onOrder > 0 && (
          <LinkGroup title="On order">
            {openOrdersOf(books, product.id).map((order) => (
              <LinkRow
                key={order.id}
                title={orderType.titleOf(books, order)}
                detail={joinParts(
                  `${formatNumber(quantitiesOf(order.lines).get(product.id))} ordered`,
                  formatDay(order.orderDate),
                )}
                onPress={() => actions.open('orders', order)}
              />
            ))}
          </LinkGroup>
        )}
        <Panel>
          <Fact label="Retail price" value={format(product.retailPrice)} />
          <Fact label="Cost" value={format(product.defaultCost)} />
          <Fact label="Low stock at" value={formatNumber(product.lowStockAt)} />
          {!product.archived && (
            <ActionButton
              kind="text"
              label="Archive product"
              onPress={() => actions.archive(product)}
            />
          )}
        </Panel>
      </HistoryList>
    </Screen>
  );
}

export default recordPage('products', ProductPage);
