import { FIGURES, profitOf } from '@mlm/books/money/profit';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import AppText from '../../components/AppText';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useFits, useFittingVariant } from '../../hooks/useFits';
import { paint } from '../../theme/paint';
import { iconSize, radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';

const TILES = [
  { figure: 'income', icon: 'cash-plus', fill: 'goodFill' },
  { figure: 'costOfGoods', icon: 'truck-check', fill: 'infoFill' },
  { figure: 'expenses', icon: 'receipt-text', fill: 'warnFill' },
  { figure: 'tradeCash', icon: 'swap-horizontal', fill: 'band' },
];

const TileHeading = memo(function TileHeading({ figure, icon, fill }) {
  const palette = usePalette();
  return (
    <View style={styles.heading}>
      <Avatar.Icon
        icon={icon}
        size={iconSize.disc}
        color={palette.onFill}
        style={{ backgroundColor: palette[fill] }}
      />
      <AppText variant="caption" style={styles.grow}>
        {FIGURES[figure].label}
      </AppText>
    </View>
  );
});

export default function ProfitTiles({ period, onOpen }) {
  const books = useBooks();
  const palette = usePalette();
  const format = useAmountFormat();
  const { totals, hasTradeCash } = useMemo(() => profitOf(books, period), [books, period]);
  const tiles = TILES.filter(({ figure }) => figure !== 'tradeCash' || hasTradeCash);
  const textOf = (figure) => format(totals[figure], { signed: figure === 'tradeCash' });
  const inset = 2 * space.page + 5 * space.gap;
  const figuresFit = useFits(
    tiles.map(({ figure }) => textOf(figure)),
    { variant: 'figure', columns: 2, inset },
  );
  const wordsFit = useFits(
    tiles.flatMap(({ figure }) => FIGURES[figure].label.split(' ')),
    { variant: 'caption', columns: 2, inset: inset + 2 * (iconSize.disc + space.small) },
  );
  const paired = figuresFit && wordsFit;
  const netIsShort = useFits([textOf('net')], {
    variant: 'headline',
    columns: 1,
    inset: 4 * space.page + iconSize.normal,
  });
  const variant = useFittingVariant(
    Object.keys(totals).map(textOf),
    ['figure', 'section', 'strong'],
    4 * space.page,
  );
  const opening = (figure) => ({
    label: `${FIGURES[figure].label}, ${textOf(figure)}`,
    onPress: () => onOpen(figure),
  });
  const card = [styles.card, paint('backgroundColor', palette.card)];

  return (
    <View style={styles.tiles}>
      <Tappable {...opening('net')} style={[card, styles.net]}>
        <View style={styles.grow}>
          <AppText variant="small" tone="muted">
            {FIGURES.net.label}
          </AppText>
          <AppText
            variant={netIsShort ? 'headline' : variant}
            tone={totals.net < 0 ? 'bad' : 'text'}
          >
            {textOf('net')}
          </AppText>
        </View>
        {netIsShort && <Glyph name="chevron-right" />}
      </Tappable>
      {tiles.map(({ figure, ...look }) => (
        <Tappable
          key={figure}
          {...opening(figure)}
          style={[card, styles.tile, paired && styles.half]}
        >
          <TileHeading figure={figure} {...look} />
          <AppText variant={variant}>{textOf(figure)}</AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  card: { flexGrow: 1, flexBasis: '100%', borderRadius: radius.card },
  net: { flexDirection: 'row', alignItems: 'center', padding: space.page },
  tile: { justifyContent: 'space-between', gap: space.small, padding: space.gap },
  half: { flexBasis: '40%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  grow: { flex: 1 },
});
