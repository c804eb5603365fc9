import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { paint } from '../theme/paint';

// Our texts are never pressed or measured, and react-native-web's Text sets each one up for both.
export default function BareText({
  numberOfLines,
  allowFontScaling,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const clamp = numberOfLines && [styles.clamped, paint('WebkitLineClamp', numberOfLines)];
  return createElement('span', { ...props, style: [styles.text, clamp, style] });
}

const styles = StyleSheet.create({
  text: {
    boxSizing: 'border-box',
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  clamped: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    WebkitBoxOrient: 'vertical',
  },
});
