import { StyleSheet, View } from 'react-native';
import { paint } from '../theme/paint';
import { radius } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import Option from './Option';

// As Pills, for a few short choices that fill one line, or more with large text.
export default function Segments({ label, options, value, onChange }) {
  const palette = usePalette();
  const edge = paint('borderColor', palette.outline);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, edge]}>
      {Object.entries(options).map(([option, text]) => {
        const chosen = option === value;
        return (
          <Option
            key={option}
            text={text}
            chosen={chosen}
            onChoose={() => onChange(option)}
            style={[
              styles.segment,
              edge,
              paint('backgroundColor', chosen ? palette.band : palette.field),
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radius.sheet + 4,
    overflow: 'hidden',
  },
  // Its lines are clipped where it meets the frame.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    marginLeft: -1,
    marginTop: -1,
  },
});
