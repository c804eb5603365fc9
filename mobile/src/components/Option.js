import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Tappable from './Tappable';

// One choice of Pills or Segments. `frameStyle` draws a shape smaller than its target.
export default function Option({ text, chosen, onChoose, style, frameStyle }) {
  return (
    <Tappable role="radio" aria-checked={chosen} label={text} onPress={onChoose} style={style}>
      <AppText
        variant={chosen ? 'control' : 'caption'}
        tone={chosen ? 'onBand' : 'text'}
        style={frameStyle ? [styles.text, frameStyle] : styles.text}
      >
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
