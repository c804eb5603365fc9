import { StyleSheet, View } from 'react-native';
import { paint } from '../theme/paint';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import Option from './Option';

// One choice among `options`, an object of value → label, or a Map where the values are her own
// text and must keep their order. Falsy labels are left out. With `spread` they fill their line.
export default function Pills({ label, options, value, onChange, spread }) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.pills, spread && styles.oneLine]}>
      {(options instanceof Map ? [...options] : Object.entries(options)).map(([option, text]) => {
        const chosen = option === value;
        return text ? (
          <Option
            key={option}
            text={text}
            chosen={chosen}
            onChoose={() => onChange(option)}
            style={[styles.target, spread && styles.growing]}
            frameStyle={[
              styles.pill,
              spread && styles.tight,
              paint('backgroundColor', chosen ? palette.band : palette.panel),
            ]}
          />
        ) : null;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tiny + 2 },
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.chip },
  pill: {
    borderRadius: radius.sheet,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
  },
  oneLine: { columnGap: space.tiny },
  growing: { flexGrow: 1 },
  tight: { paddingHorizontal: 3 },
});
