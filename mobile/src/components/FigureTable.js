import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFits } from '../hooks/useFits';
import { paint } from '../theme/paint';
import { space } from '../theme/sizes';
import AppText from './AppText';
import Fact from './Fact';

// Rows of { label, cells } under `columns`, inside a Panel. Where the figures are too wide for a
// table, each row becomes a short list.
export default function FigureTable({ columns, rows, labelWidth }) {
  const width = labelWidth * useWindowDimensions().fontScale;
  const cells = rows.flatMap((row) => row.cells);
  const inset = 4 * space.page + columns.length * space.tiny + width;
  const fits = useFits(cells, { variant: 'control', columns: columns.length, inset });

  const line = (label, texts, variant, tone) => (
    <View style={styles.line}>
      <AppText variant="caption" style={paint('width', width)}>
        {label}
      </AppText>
      {texts.map((text, index) => (
        <AppText key={columns[index]} variant={variant} tone={tone} style={styles.cell}>
          {text}
        </AppText>
      ))}
    </View>
  );

  const list = (label, texts) => (
    <>
      <AppText variant="strong">{label}</AppText>
      {texts.map((text, index) => (
        <Fact key={columns[index]} label={columns[index]} value={text} />
      ))}
    </>
  );

  return (
    <View style={styles.table}>
      {fits && <View aria-hidden>{line('', columns, 'tiny', 'muted')}</View>}
      {rows.map(({ label, cells: texts }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${texts.map((text, index) => `${columns[index]} ${text}`).join(', ')}`}
        >
          {fits ? line(label, texts, 'control', 'text') : list(label, texts)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  cell: { flex: 1, textAlign: 'right' },
});
