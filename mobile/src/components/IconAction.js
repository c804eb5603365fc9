import { StyleSheet } from 'react-native';
import { radius } from '../theme/sizes';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function IconAction({ icon, tone = 'accent', style, ...props }) {
  return (
    <Tappable style={[styles.round, style]} {...props}>
      <Glyph name={icon} tone={props.disabled ? 'outline' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
