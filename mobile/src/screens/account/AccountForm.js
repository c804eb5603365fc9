import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import AboveKeyboard from '../../components/AboveKeyboard';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Footer from '../../components/Footer';
import SubmitButton from '../../components/form/SubmitButton';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Scroll from '../../components/Scroll';
import Form from '../../forms/Form';
import { iconSize, radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';

// The frame of sign-in, sign-up and reset: the mark above a panel, and `links` below it.
export default function AccountForm({ editor, title, submitLabel, notice, links, children }) {
  const { top } = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <AboveKeyboard hasFooter>
      <View style={{ height: top, backgroundColor: palette.band }} />
      <Scroll contentStyle={styles.content}>
        <View style={styles.identity}>
          <Image source={mark} aria-hidden style={styles.mark} />
          <AppText variant="figure" role="heading" aria-level={1} style={styles.centred}>
            MLM Finance Tracker
          </AppText>
          <Hint style={styles.centred}>Stock, trades and profit, kept on your phone</Hint>
        </View>
        <Panel tinted title={title}>
          <Notice tone="accent" message={notice} />
          <Form editor={editor}>{children}</Form>
          <Notice message={editor.failure} />
          <SubmitButton editor={editor} label={submitLabel} />
        </Panel>
        <View>
          {links.map((link) => (
            <ActionButton key={link.label} kind="text" {...link} />
          ))}
        </View>
      </Scroll>
      <Footer />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  identity: { alignItems: 'center', gap: space.tiny, paddingVertical: space.gap },
  mark: {
    width: iconSize.mark,
    height: iconSize.mark,
    borderRadius: radius.sheet,
    marginBottom: space.small,
  },
  centred: { textAlign: 'center' },
});
