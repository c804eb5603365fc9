import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useShownFeedback } from '../context/FeedbackContext';
import { announce } from '../services/focus';
import PromptDialog from './PromptDialog';

// Draws the app's one dialog and one snackbar, above everything else.
export default function FeedbackHost() {
  const { prompt, toast } = useShownFeedback();
  useEffect(() => {
    if (toast) announce(toast.text);
  }, [toast]);
  return (
    <>
      {toast && (
        <View style={styles.toast}>
          <Snackbar key={toast.key} visible duration={2000} onDismiss={toast.dismiss}>
            {toast.text}
          </Snackbar>
        </View>
      )}
      {prompt && <PromptDialog key={prompt.title} prompt={prompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  // It sits above the tab bar, a page's buttons and the add button, and lets taps through.
  toast: { position: 'absolute', left: 0, right: 0, bottom: 132, pointerEvents: 'none' },
});
