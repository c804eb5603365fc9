export const textSharing = {
  label: 'Copy',
  done: 'Copied. Paste it into a message',
  share: (text) => navigator.clipboard.writeText(text),
};
