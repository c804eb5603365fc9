import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFeedback } from '../context/FeedbackContext';

export function useUpgradePrompt() {
  const { ask } = useFeedback();
  const navigation = useNavigation();
  return useCallback(
    async (message) => {
      const prompt = {
        title: 'Upgrade to Premium',
        message,
        confirmLabel: 'See plans',
        cancelLabel: 'Not now',
      };
      if (await ask(prompt)) navigation.navigate('Premium');
    },
    [ask, navigation],
  );
}
