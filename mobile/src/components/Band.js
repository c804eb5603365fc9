import { StyleSheet, View } from 'react-native';
import { Appbar, IconButton } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import { paperControl } from './paperControl';

const BandButton = paperControl(function BandButton({ icon, label, onPress }) {
  return (
    <IconButton
      icon={icon}
      iconColor={usePalette().onBand}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    />
  );
});

// The header of every screen: large on a tab, and with a back arrow above one.
export default function Band({ title, subtitle, onBack, actions = [] }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <Appbar
      safeAreaInsets={{ top }}
      style={[styles.band, { backgroundColor: palette.band, minHeight: top + HEIGHT }]}
    >
      {onBack && <BandButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={onBack ? styles.compact : styles.large}>
        <AppText
          variant={onBack ? 'section' : 'page'}
          tone="onBand"
          role="heading"
          aria-level={1}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="onBand">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions.filter(Boolean).map((action) => (
        <BandButton key={action.label} {...action} />
      ))}
    </Appbar>
  );
}

const HEIGHT = 56;

const styles = StyleSheet.create({
  band: { height: 'auto', gap: space.tiny },
  large: { flex: 1, padding: space.gap, paddingTop: space.page },
  compact: { flex: 1, paddingVertical: space.tiny + 2 },
  button: { width: TOUCH, height: TOUCH, margin: 0 },
});
