import { useNavigation } from '@react-navigation/native';
import { usePalette } from '../theme/themes';
import AboveKeyboard from './AboveKeyboard';
import Band from './Band';
import Footer from './Footer';

// A screen that another leads to. With `root` it has no way back.
export default function Screen({ root, footer, children, ...band }) {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <AboveKeyboard hasFooter style={{ backgroundColor: palette.background }}>
      <Band onBack={root ? undefined : () => navigation.goBack()} {...band} />
      {children}
      <Footer>{footer}</Footer>
    </AboveKeyboard>
  );
}
