import { StyleSheet, View } from 'react-native';
import { Card } from 'react-native-paper';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';

// A card. `aside` stands at the right of its title.
export default function Panel({ title, subtitle, aside, tinted, style, children, ...props }) {
  const palette = usePalette();
  return (
    <Card
      mode="contained"
      style={[styles.card, { backgroundColor: tinted ? palette.panel : palette.card }, style]}
      {...props}
    >
      <Card.Content style={styles.panel}>
        {title ? (
          <View style={styles.heading}>
            <View style={styles.titles}>
              <AppText variant="title" role="heading" aria-level={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" tone="muted">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {aside}
          </View>
        ) : null}
        {children}
      </Card.Content>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  panel: { gap: space.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  titles: { flex: 1, minWidth: 0 },
});
