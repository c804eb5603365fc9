import { groupBy } from '@mlm/books/collections';
import { laterDay } from '@mlm/books/text/days';
import { day, optionalAmount, optionalWhole, text } from '../../forms/formValues';
import { rowOfLine } from '../../forms/problemFields';
import { newId } from '../../services/ids';

const isUsed = (row) => row.qty !== 0;

// The form for a return of what is `returnable`. It has a row for each product that is unreturned.
export function customerReturnForm({ sale, items }) {
  const open = items.filter((item) => item.unreturned > 0);

  // A product that came back on several lines keeps them all.
  function rowsOf(lines) {
    const saved = groupBy(lines, (line) => line.productId);
    return open.flatMap(
      ({ productId }) =>
        saved.get(productId) ?? [{ id: newId(), productId, qty: 0, restocked: true }],
    );
  }

  return {
    fields: {
      date: day,
      amount: optionalAmount,
      tax: optionalAmount,
      note: text,
      rows: [{ qty: optionalWhole }],
    },
    blank: ({ today }) => ({
      kind: 'customer',
      saleId: sale.id,
      date: laterDay(sale.date, today),
      lines: [],
    }),
    toDraft: ({ lines, ...given }) => ({ ...given, rows: rowsOf(lines) }),
    toRecord: (draft) => ({ ...draft, lines: draft.rows.filter(isUsed) }),
    fieldOf({ field = '' }, { rows }) {
      const [name, index, part] = field.split('.');
      return name === 'lines' && part ? `rows.${rowOfLine(rows, index, isUsed)}.${part}` : field;
    },
  };
}
