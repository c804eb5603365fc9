import { StyleSheet, View } from 'react-native';
import { Card } from 'react-native-paper';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';
import Hint from './Hint';

function Heading({ title, subtitle, aside }) {
  const name = (
    <AppText variant="title" role="heading" aria-level={2}>
      {title}
    </AppText>
  );
  if (!subtitle && !aside) return name;
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        {name}
        {subtitle ? <Hint variant="caption">{subtitle}</Hint> : null}
      </View>
      {aside}
    </View>
  );
}

// A Card gives each of its children props of its own, which would draw them all again.
const Body = ({ children }) => children;

// A card. `aside` stands at the right of its title.
export default function Panel({ title, subtitle, aside, tinted, style, children, ...props }) {
  const palette = usePalette();
  return (
    <Card
      mode="contained"
      style={[styles.card, { backgroundColor: tinted ? palette.panel : palette.card }, style]}
      contentStyle={styles.content}
      {...props}
    >
      <Body>
        {title ? <Heading title={title} subtitle={subtitle} aside={aside} /> : null}
        {children}
      </Body>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  content: { padding: space.page, gap: space.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  titles: { flex: 1, minWidth: 0 },
});
