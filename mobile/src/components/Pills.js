import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import Tappable from './Tappable';

// One choice among `options`, an object of value → label, or a Map where the values are her own
// text and must keep their order. Falsy labels are left out. With `spread` they fill one line.
export default function Pills({ label, options, value, onChange, spread }) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.pills, spread && styles.oneLine]}>
      {(options instanceof Map ? [...options] : Object.entries(options)).map(([option, text]) => {
        const chosen = option === value;
        return text ? (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            label={text}
            onPress={() => onChange(option)}
            style={[styles.target, spread && styles.growing]}
          >
            <View
              style={[
                styles.pill,
                spread && styles.tight,
                { backgroundColor: chosen ? palette.band : palette.panel },
              ]}
            >
              <AppText
                variant={chosen ? 'control' : 'caption'}
                tone={chosen ? 'onBand' : 'text'}
                style={styles.text}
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
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  text: { textAlign: 'center' },
  oneLine: { flexWrap: 'nowrap', columnGap: space.tiny },
  growing: { flexGrow: 1, flexShrink: 1 },
  tight: { paddingHorizontal: 2 },
});
