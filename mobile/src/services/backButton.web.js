const handlers = [];

// In a browser, Escape stands for the back button. As on Android, the newest handler takes it.
// It is caught on the way down, since a text field keeps its keys to itself.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), true);

export function onBackButton(handle) {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
