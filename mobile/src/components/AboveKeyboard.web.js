import { StyleSheet, View } from 'react-native';

// A browser makes room for its keyboard by itself.
export default function AboveKeyboard({ style, children }) {
  return <View style={[styles.fill, style]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
