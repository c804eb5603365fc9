import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { iconSize } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// An icon is decoration: the control that holds it carries the label.
export default function Glyph({ name, size = iconSize.normal, tone = 'muted', color }) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
  );
}
