import { useNavigation } from '@react-navigation/native';
import AboveKeyboard from './AboveKeyboard';
import Band from './Band';
import Footer from './Footer';

// A screen that another leads to. With `root` it has no way back.
export default function Screen({ root, footer, children, ...band }) {
  const navigation = useNavigation();
  return (
    <AboveKeyboard hasFooter>
      <Band onBack={root ? undefined : () => navigation.goBack()} {...band} />
      {children}
      <Footer>{footer}</Footer>
    </AboveKeyboard>
  );
}
