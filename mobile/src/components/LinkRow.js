import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import Glyph from './Glyph';
import Hint from './Hint';
import { paperControl } from './paperControl';

// A row that leads somewhere, on its own or among others in a LinkGroup.
function LinkRow({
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
    <List.Item
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      title={() => <AppText tone={tone}>{title}</AppText>}
      description={detail && (() => <Hint variant="caption">{detail}</Hint>)}
      left={icon && (() => <Glyph name={icon} tone={tone ?? iconTone} />)}
      right={() => <Glyph name={trailingIcon} />}
      onPress={onPress}
      borderless
      style={[styles.row, { backgroundColor: palette.card }]}
      containerStyle={styles.content}
      contentStyle={styles.texts}
    />
  );
}

export default paperControl(LinkRow);

const styles = StyleSheet.create({
  row: { paddingLeft: space.page, paddingRight: space.page, borderRadius: radius.card },
  content: { alignItems: 'center', gap: space.gap },
  texts: { paddingLeft: 0 },
});
