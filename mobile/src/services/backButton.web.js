// In a browser, Escape and Back stand for the back button. As on Android, the newest handler takes it.
const handlers = [];

// It is caught on the way down, since a text field keeps its keys to itself.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.at(-1)?.(), true);

const currentEntry = () => [history.state, '', location.href];
let entry;

let isOwnStep = false;

// The navigator steps through the history too, when she taps the app's own Back.
const go = history.go.bind(history);
history.go = (steps) => {
  isOwnStep = true;
  go(steps);
};

// Her step cannot be refused, so the entry that she left is put back before the navigator hears of it.
function takeStep(event) {
  if (isOwnStep || handlers.length === 0) {
    isOwnStep = false;
    entry = currentEntry();
    return;
  }
  event.stopImmediatePropagation();
  history.pushState(...entry);
  handlers.at(-1)();
}
window.addEventListener('popstate', takeStep, true);

export function onBackButton(handle) {
  entry = currentEntry();
  // Back from the app's first entry would leave the page, so that entry gets a twin to step onto.
  if (window.navigation?.canGoBack === false) history.pushState(...entry);
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
