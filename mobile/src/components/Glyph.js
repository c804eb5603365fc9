import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { iconSize } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// An icon is decoration: the control that holds it carries the label.
function Glyph({ name, size = iconSize.normal, tone = 'muted', color }) {
  const palette = usePalette();
  // The web build keeps only the icons whose names are written out whole. This fails a browser test.
  if (!(name in MaterialCommunityIcons.glyphMap)) console.error(`There is no icon "${name}".`);
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
  );
}

export default memo(Glyph);
