import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { appearanceChoice } from '../storage/device';
import { THEMES } from '../theme/themes';

export const APPEARANCES = { system: 'System', light: 'Light', dark: 'Dark' };

const AppearanceContext = createContext(null);

export const useAppearance = () => useContext(AppearanceContext);

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState(null);

  useEffect(() => {
    appearanceChoice.read().then((stored) => setChoice(stored in APPEARANCES ? stored : 'system'));
  }, []);

  // The keyboard and share sheet follow her choice too. A browser has no such setting.
  useEffect(() => {
    Appearance.setColorScheme?.(choice in THEMES ? choice : 'unspecified');
  }, [choice]);

  const value = useMemo(
    () => ({
      choice,
      theme: THEMES[choice] ?? THEMES[systemScheme] ?? THEMES.light,
      choose: async (next) => {
        await appearanceChoice.write(next);
        setChoice(next);
      },
    }),
    [choice, systemScheme],
  );

  return choice && <AppearanceContext value={value}>{children}</AppearanceContext>;
}
