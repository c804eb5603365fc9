import { StyleSheet, View } from 'react-native';
import { useDrawn } from '../hooks/useDrawn';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import Band from './Band';

// Most books open sooner than this, and a placeholder would only flash and hold them up.
const DELAY_MS = 200;

export default function Placeholder() {
  const block = [styles.block, { backgroundColor: usePalette().card }];
  if (!useDrawn(DELAY_MS)) return null;
  return (
    <View role="progressbar" aria-label="Opening your books">
      <Band title=" " subtitle=" " />
      <View style={styles.blocks}>
        <View style={block} />
        <View style={block} />
        <View style={block} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { padding: space.page, gap: space.gap },
  block: { height: 96, borderRadius: radius.card },
});
