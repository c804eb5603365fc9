import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import AppText from './AppText';
import Fact from './Fact';
import { useFits } from './useFits';

const INSET = 4 * space.page + 2 * space.tiny;

// Rows of { label, cells } under `columns`, inside a Panel. Where the figures are too wide for a
// table, each row becomes a short list.
export default function FigureTable({ columns, rows }) {
  const cells = rows.flatMap((row) => row.cells);
  const fits = useFits(cells, { variant: 'strong', columns: columns.length, inset: INSET });

  const cellsOf = (texts, variant, tone) => (
    <View style={styles.cells}>
      {texts.map((text, index) => (
        <AppText key={columns[index]} variant={variant} tone={tone} style={styles.cell}>
          {text}
        </AppText>
      ))}
    </View>
  );

  return (
    <View style={styles.table}>
      {fits && <View aria-hidden>{cellsOf(columns, 'caption', 'muted')}</View>}
      {rows.map(({ label, cells: texts }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${texts.map((text, index) => `${columns[index]} ${text}`).join(', ')}`}
        >
          <AppText variant={fits ? 'caption' : 'strong'} tone={fits ? 'muted' : 'text'}>
            {label}
          </AppText>
          {fits
            ? cellsOf(texts, 'strong', 'text')
            : texts.map((text, index) => (
                <Fact key={columns[index]} label={columns[index]} value={text} />
              ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.small },
  cells: { flexDirection: 'row', gap: space.tiny },
  cell: { flex: 1, textAlign: 'right' },
});
