import { backend } from '../storage/backend';

const NOTICE_AFTER_MS = 300;
const NO_STORAGE =
  'This browser’s storage did not open, and may be full. Nothing has been deleted. Free some space, then reload.';

// Two tabs would overwrite each other's pages, so one holds the books until it closes. Resolves
// once this tab has them, and calls `onWaiting` if another does.
export function claimBooks(onWaiting) {
  if (!navigator.locks) {
    return Promise.reject(
      new Error('Open this page over HTTPS, or at 127.0.0.1, in a current browser.'),
    );
  }
  const notice = setTimeout(onWaiting, NOTICE_AFTER_MS);
  return new Promise((resolve, reject) => {
    const holdForever = () => {
      clearTimeout(notice);
      backend.takeOver().then(resolve, (cause) => reject(new Error(NO_STORAGE, { cause })));
      return new Promise(() => {});
    };
    navigator.locks.request('books', holdForever).catch(reject);
  });
}

export function guardUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

// Gives a function that brings the present address back. The navigator undoes a refused Back by
// itself, but not one into the history from before a reload.
export function markAddress() {
  const [state, address] = [history.state, location.href];
  return () => location.href !== address && history.pushState(state, '', address);
}
