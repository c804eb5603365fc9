import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { paint } from '../theme/paint';
import { iconSize } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import BareText from './BareText';

// An icon is decoration: the control that holds it carries the label. The app has loaded the font,
// which the library's own component would look up again for each icon.
function Glyph({ name, size = iconSize.normal, tone = 'muted', color }) {
  const palette = usePalette();
  const code = MaterialCommunityIcons.glyphMap[name];
  // The web build keeps only the icons whose names are written out whole. This fails a browser test.
  if (!code) console.error(`There is no icon "${name}".`);
  return (
    <BareText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, paint('fontSize', size), paint('color', color ?? palette[tone])]}
    >
      {code ? String.fromCodePoint(code) : '?'}
    </BareText>
  );
}

export default memo(Glyph);

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
