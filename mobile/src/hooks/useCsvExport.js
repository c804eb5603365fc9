import { usePremium } from '../context/PremiumContext';
import { useShareFile } from './useShareFile';
import { useUpgradePrompt } from './useUpgradePrompt';

// Gives a function that shares the CSV that `write` makes, or offers Premium.
export function useCsvExport() {
  const { premium } = usePremium();
  const share = useShareFile();
  const offerUpgrade = useUpgradePrompt();
  return (name, write) =>
    premium
      ? share(name, 'csv', write)
      : offerUpgrade('CSV export comes with Premium. Backups are free.');
}
