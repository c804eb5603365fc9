// Every text colour reaches 4.5:1 on the background, card and panel of its own palette.
const shared = {
  band: '#696a8f',
  onBand: '#ffffff',
  // Fills that carry white text or icons.
  goodFill: '#2e7d32',
  warnFill: '#b34f00',
  badFill: '#c62828',
  infoFill: '#1565c0',
  neutralFill: '#616161',
  onFill: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const lightPalette = {
  ...shared,
  background: '#ffffff',
  margin: '#e8e8f0',
  card: '#f5f5f5',
  panel: '#e8e8f0',
  field: '#ffffff',
  sheet: '#ffffff',
  border: '#e0e0e0',
  outline: '#858585',
  pressed: 'rgba(0, 0, 0, 0.1)',
  text: '#111111',
  muted: '#636363',
  accent: '#55567d',
  onAccent: '#ffffff',
  good: '#276b2b',
  warn: '#9c4500',
  bad: '#bb2222',
};

export const darkPalette = {
  ...shared,
  background: '#121212',
  margin: '#000000',
  card: '#1e1e1e',
  panel: '#2a2a3f',
  field: '#1e1e1e',
  sheet: '#1e1e1e',
  border: '#333333',
  outline: '#808080',
  pressed: 'rgba(255, 255, 255, 0.14)',
  text: '#f5f5f5',
  muted: '#b0b0b0',
  accent: '#b9bae3',
  onAccent: '#1b1b30',
  good: '#81c784',
  warn: '#ffb74d',
  bad: '#ff8a80',
};
