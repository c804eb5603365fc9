import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import IconAction from './IconAction';

// The header of every screen: large on a tab, and with a back arrow above one.
export default function Band({ title, subtitle, onBack, actions = [] }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: palette.band, paddingTop: top }}>
      <View style={onBack ? styles.compact : styles.large}>
        {onBack && <IconAction icon="arrow-left" label="Back" tone="onBand" onPress={onBack} />}
        <View style={styles.titles}>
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
          <IconAction key={action.label} tone="onBand" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  large: {
    flexDirection: 'row',
    paddingHorizontal: space.page,
    paddingTop: space.page,
    paddingBottom: space.gap,
  },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.tiny,
    paddingVertical: space.tiny + 2,
    gap: space.tiny,
  },
  titles: { flex: 1 },
});
