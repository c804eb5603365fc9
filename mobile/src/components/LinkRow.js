import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

// A row that leads somewhere, on its own or among others in a LinkGroup.
export default function LinkRow({
  icon,
  iconTone = 'accent',
  title,
  detail,
  tone,
  trailingIcon = 'chevron-right',
  onPress,
}) {
  const palette = usePalette();
  return (
    <Tappable
      label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: palette.card }]}
    >
      {icon && <Glyph name={icon} tone={tone ?? iconTone} />}
      <View style={styles.texts}>
        <AppText tone={tone}>{title}</AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Glyph name={trailingIcon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: 52,
    paddingHorizontal: space.page,
    paddingVertical: space.small + 2,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
