import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { paint } from '../theme/paint';
import { textStyles } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import BareText from './BareText';

// `tone` names a palette colour.
function AppText({ variant = 'body', tone = 'text', style, ...props }) {
  const palette = usePalette();
  return <BareText style={[styles[variant], paint('color', palette[tone]), style]} {...props} />;
}

export default memo(AppText);

const styles = StyleSheet.create(textStyles);
