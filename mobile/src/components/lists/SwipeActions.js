import { Animated, StyleSheet } from 'react-native';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

const ACTION_WIDTH = 68;

export const widthOfActions = (actions) => actions.length * (ACTION_WIDTH + space.tiny);

// The buttons behind a row, which push it aside as `width` grows. Screen readers reach the same
// actions through the row itself.
export default function SwipeActions({ actions, width, onChoose }) {
  const palette = usePalette();
  return (
    <Animated.View aria-hidden style={[styles.actions, { width }]}>
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Tappable
          key={label}
          label={label}
          tabIndex={-1}
          onPress={() => onChoose(onPress)}
          style={[styles.action, { backgroundColor: destructive ? palette.badFill : palette.band }]}
        >
          <Glyph name={icon} tone="onFill" />
          <AppText variant="badge" tone="onFill">
            {label}
          </AppText>
        </Tappable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
  action: {
    marginLeft: space.tiny,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
