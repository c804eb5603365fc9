import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { usePalette } from '../theme/themes';
import Band from './Band';
import Footer from './Footer';

// A screen above the tabs. With `root` it has no way back.
export default function Screen({ root, footer, children, ...band }) {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.background }]}
    >
      <Band onBack={root ? undefined : () => navigation.goBack()} {...band} />
      {children}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
