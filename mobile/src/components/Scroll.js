import { ScrollView, StyleSheet } from 'react-native';
import { useInputKeptInView } from '../services/keyboard';
import { space } from '../theme/sizes';

export default function Scroll({ contentStyle, ...props }) {
  return (
    <ScrollView
      {...useInputKeptInView(space.page)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.page, gap: space.gap } });
