import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import Tappable from './Tappable';

// One choice among `options`, an object of value → label, or a Map where the values are her own
// text and must keep their order. Falsy labels are left out.
export default function Pills({ label, options, value, onChange }) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {(options instanceof Map ? [...options] : Object.entries(options)).map(([option, text]) => {
        const chosen = option === value;
        return text ? (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            label={text}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.pill, { backgroundColor: chosen ? palette.band : palette.panel }]}>
              <AppText
                variant={chosen ? 'strong' : 'small'}
                tone={chosen ? 'onBand' : 'text'}
                numberOfLines={1}
              >
                {text}
              </AppText>
            </View>
          </Tappable>
        ) : null;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tiny + 2 },
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.chip },
  pill: {
    borderRadius: radius.round,
    paddingHorizontal: space.small + 2,
    paddingVertical: space.small,
  },
});
