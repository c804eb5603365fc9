import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import AboveKeyboard from './AboveKeyboard';
import Band from './Band';

// `switcher` stays under the band while the content scrolls.
export default function TabScreen({ title, subtitle, switcher, children }) {
  return (
    <AboveKeyboard>
      <Band title={title} subtitle={subtitle} />
      {switcher && <View style={styles.switcher}>{switcher}</View>}
      {children}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.page, paddingTop: space.small },
});
