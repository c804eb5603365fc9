const handlers = [];

// In a browser, Escape stands for the back button. As on Android, the newest handler takes it.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.());

export function onBackButton(handle) {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
