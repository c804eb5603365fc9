import { cautionOn, formatRowAmount, signedTotalOf } from '@mlm/books/money/statementWording';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import { useBooks } from '../../hooks/useBooks';
import { layouts } from '../../theme/layouts';
import { iconSize, space } from '../../theme/sizes';

// One row of the statement, which opens what is behind it. `amount` is how it enters the sum
// that it is shown in.
export default function StatementLine({ row, period, amount = signedTotalOf(row), strong }) {
  const books = useBooks();
  const navigation = useNavigation();
  const [figure, caution] = [formatRowAmount(books, row, amount), cautionOn(row)];
  return (
    <Tappable
      label={[row.label, figure, caution].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.isFocused() && navigation.push('StatementRow', { row: row.key, ...period })
      }
      style={styles.line}
    >
      <View style={styles.texts}>
        <View style={layouts.labelAndValue}>
          <AppText variant={strong ? 'title' : 'body'} style={styles.part}>
            {row.label}
          </AppText>
          <AppText variant={strong ? 'section' : 'body'}>{figure}</AppText>
        </View>
        {caution && (
          <AppText variant="caption" tone="warn">
            {caution}
          </AppText>
        )}
      </View>
      <Glyph name="chevron-right" size={iconSize.small} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    paddingVertical: space.tiny,
  },
  texts: { flex: 1 },
  part: { flexShrink: 1 },
});
