import { productName } from '@mlm/books/records/names';
import {
  arrivalUndone,
  cancelled,
  orderLineTotal,
  orderTotal,
  orderTotalWithTax,
  orderType,
} from '@mlm/books/records/types/order';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import Badge from '../../components/Badge';
import ButtonRow from '../../components/ButtonRow';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import { recordPage } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useAction } from '../../hooks/useCommit';
import { editing, recordActionsOf, useRecordActions } from '../../hooks/useRecordActions';
import ArrivalSheet from './ArrivalSheet';
import { orderBadge } from './badges';

const CANCELLING = {
  done: 'Order cancelled',
  prompt: {
    title: 'Cancel this order?',
    message: 'Its products are no longer on order. This cannot be undone.',
    confirmLabel: 'Cancel order',
    cancelLabel: 'Keep order',
    destructive: true,
  },
};

const UNDOING = {
  done: 'Receipt undone',
  prompt: {
    title: 'Undo the receipt?',
    message: 'Its products go back on order, and its cost leaves your totals.',
    confirmLabel: 'Undo receipt',
  },
};

function OrderPage({ record: order }) {
  const books = useBooks();
  const actions = useRecordActions();
  const act = useAction();
  const format = useAmountFormat();
  const [receiving, setReceiving] = useState(false);
  const apply = (edit, wording) => () => act(editing('orders', order.id, edit), wording);
  const buttons = {
    ordered: [
      { label: 'Cancel order', onPress: apply(cancelled, CANCELLING) },
      { label: 'Mark received', kind: 'primary', onPress: () => setReceiving(true) },
    ],
    received: [{ label: 'Undo receipt', onPress: apply(arrivalUndone, UNDOING) }],
  }[order.status];

  return (
    <Screen
      title="Purchase order"
      actions={recordActionsOf(actions, 'orders', order)}
      footer={buttons && <ButtonRow buttons={buttons} />}
    >
      <HistoryList
        title="Products"
        items={order.lines}
        keyOf={(line) => line.id}
        renderRow={(line) => (
          <ListRow
            joined
            title={productName(books, line.productId)}
            subtitle={`${formatNumber(line.qty)} × ${format(line.unitCost)}`}
            figure={format(orderLineTotal(line))}
            onPress={() => actions.open('products', { id: line.productId })}
          />
        )}
      >
        <Panel title={orderType.titleOf(books, order)} aside={<Badge {...orderBadge(order)} />}>
          <Fact label="Order date" value={formatDay(order.orderDate)} />
          <Fact label="Received date" value={order.receivedDate && formatDay(order.receivedDate)} />
          <Fact label="Discount" value={order.discount > 0 && format(-order.discount)} />
          <Fact label="Shipping" value={format(order.shipping)} />
          <Fact strong label="Total" value={format(orderTotal(order))} />
          <Fact label="Sales tax prepaid" value={order.tax > 0 && format(order.tax)} />
          <Fact label="With tax" value={order.tax > 0 && format(orderTotalWithTax(order))} />
          {order.note ? <Hint>{order.note}</Hint> : null}
        </Panel>
      </HistoryList>
      {receiving && (
        <Portal>
          <ArrivalSheet order={order} onClose={() => setReceiving(false)} />
        </Portal>
      )}
    </Screen>
  );
}

export default recordPage('orders', OrderPage);
