import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space, textStyles, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import Glyph from '../Glyph';
import IconAction from '../IconAction';

// `action` is an extra icon button at its right.
export default function SearchField({ label, value, onChange, action }) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.card }]}>
      <Glyph name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconAction icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />
      )}
      {action && <IconAction {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    paddingLeft: space.gap,
    paddingRight: space.tiny,
    marginHorizontal: space.page,
    marginTop: space.small,
  },
  input: {
    ...textStyles.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH + 2,
    paddingHorizontal: space.small,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
