import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { CoverContext } from '../context/CoverContext';

// Draws portals, and `above`, over its children. Dimming them would not stop a screen reader or
// the Tab key, so each platform is told in its own way.
export default function ModalHost({ above, children }) {
  const [covers, setCovers] = useState(0);
  const covered = covers > 0;
  return (
    <CoverContext value={setCovers}>
      <Portal.Host>
        <View
          accessibilityElementsHidden={covered}
          importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
          inert={covered}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
      {above}
    </CoverContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
