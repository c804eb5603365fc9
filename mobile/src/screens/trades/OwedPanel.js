import { productName } from '@mlm/books/records/names';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useToday } from '../../hooks/useToday';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import { loanBadge } from './tradeRow';

const WORDING = {
  lend: { owed: 'Still owed to you', moved: 'lent', on: 'Lent' },
  borrow: { owed: 'You still owe', moved: 'borrowed', on: 'Borrowed' },
};

// What was lent, what has been settled and what is still owed, product by product.
export default function OwedPanel({ loan }) {
  const books = useBooks();
  const today = useToday();
  const format = useAmountFormat();
  const palette = usePalette();
  const { kind, date, dueDate, note } = loan.trade;
  const wording = WORDING[kind];

  return (
    <Panel
      title={loan.open ? wording.owed : 'Nothing is owed'}
      subtitle={joinParts(
        `${wording.on} ${formatDay(date)}`,
        dueDate && `due ${formatDay(dueDate)}`,
      )}
      aside={<Badge {...loanBadge(loan, today)} />}
    >
      {loan.items.map(({ productId, qty, settled, owed, owedCost }) => {
        const name = productName(books, productId);
        const counts = joinParts(
          `${formatNumber(qty)} ${wording.moved}`,
          `${formatNumber(settled)} settled`,
        );
        return (
          <View
            key={productId}
            accessible
            role="group"
            aria-label={`${name}: ${counts}, ${formatNumber(owed)} owed`}
            style={styles.item}
          >
            <View style={styles.line}>
              <AppText style={styles.name}>{name}</AppText>
              <AppText variant="title">{formatNumber(owed)}</AppText>
            </View>
            <View style={[styles.line, styles.wrapping]}>
              <Hint variant="caption">{counts}</Hint>
              <Hint variant="caption">{`${format(owedCost)} at cost`}</Hint>
            </View>
            <View aria-hidden>
              <ProgressBar
                animatedValue={settled / qty}
                style={[styles.bar, { backgroundColor: palette.border }]}
              />
            </View>
          </View>
        );
      })}
      <Fact label="Owed at cost" value={loan.open && format(loan.owedCost)} />
      <Fact label="Owed at retail" value={loan.open && format(loan.owedRetail)} />
      {note ? <Hint>{note}</Hint> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.tiny },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.gap },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1, minWidth: 0 },
  bar: { height: 6, borderRadius: radius.round },
});
