import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../services/focus';
import { iconSize, space } from '../theme/sizes';
import AppText from './AppText';
import Glyph from './Glyph';

const ICONS = { bad: 'alert-circle', warn: 'alert', good: 'check-circle', accent: 'information' };

// A message that stays on screen. It shows nothing without one.
export default function Notice({ message, tone = 'bad' }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" accessible style={styles.notice}>
      <Glyph name={ICONS[tone]} tone={tone} size={iconSize.small} />
      <AppText variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: space.tiny + 2 },
  message: { flex: 1, marginTop: -1 },
});
