import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import Band from './Band';

// `switcher` stays under the band while the content scrolls.
export default function TabScreen({ title, subtitle, switcher, children }) {
  return (
    <View style={styles.screen}>
      <Band title={title} subtitle={subtitle} />
      {switcher && <View style={styles.switcher}>{switcher}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  switcher: { paddingHorizontal: space.page, paddingTop: space.small },
});
