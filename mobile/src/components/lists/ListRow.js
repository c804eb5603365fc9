import { StyleSheet, View } from 'react-native';
import { paint } from '../../theme/paint';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Badge from '../Badge';
import Tappable from '../Tappable';

// A title and up to two lines at the left; a badge, a figure and a note at the right. A `count`
// stands on one line with its note. It is a card, or with `joined` one line of a history card.
export default function ListRow({
  title,
  subtitle,
  detail,
  alert,
  badge,
  figure,
  count,
  figureTone,
  note,
  joined,
  style,
  onPress,
  ...props
}) {
  const palette = usePalette();
  const Container = onPress ? Tappable : View;
  const label = [
    title,
    subtitle,
    detail,
    alert,
    badge?.label,
    [figure, count, note].filter(Boolean).join(' '),
  ]
    .filter(Boolean)
    .join(', ');
  const caption = (text, textStyle) =>
    text ? (
      <AppText variant="caption" tone="muted" numberOfLines={3} style={textStyle}>
        {text}
      </AppText>
    ) : null;
  const figureText = figure ? (
    <AppText variant="title" tone={figureTone} style={styles.right}>
      {figure}
    </AppText>
  ) : null;
  return (
    <Container
      {...(onPress ? { label, onPress } : { accessible: true, role: 'group', 'aria-label': label })}
      {...props}
      style={[
        styles.row,
        joined ? styles.joined : styles.card,
        paint('backgroundColor', palette.card),
        paint('borderColor', palette.border),
        style,
      ]}
    >
      <View style={styles.texts}>
        <AppText variant={joined ? 'body' : 'title'}>{title}</AppText>
        {caption(subtitle)}
        {caption(detail)}
        {alert ? (
          <AppText variant="control" tone="bad">
            {alert}
          </AppText>
        ) : null}
      </View>
      {badge || count || note ? (
        <View style={styles.figures}>
          {badge ? <Badge {...badge} /> : null}
          {figureText}
          {count ? (
            <AppText variant="caption" tone="muted">
              <AppText variant="section" tone={figureTone}>
                {count}
              </AppText>
              {` ${note}`}
            </AppText>
          ) : (
            caption(note, styles.right)
          )}
        </View>
      ) : (
        figureText
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.gap,
    paddingHorizontal: space.page,
  },
  card: { minHeight: 64, paddingVertical: space.gap, borderRadius: radius.card, borderWidth: 1 },
  joined: { paddingVertical: space.small + 2, borderTopWidth: 1 },
  // A figure too wide to leave this much room goes on a line of its own.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  right: { textAlign: 'right', maxWidth: '100%' },
});
