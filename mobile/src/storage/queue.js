// One queue for the whole device, so that a save still under way at sign-out finishes before
// those books are opened or wiped.
const tails = new WeakMap();

export function enqueue(storage, task) {
  const result = (tails.get(storage) ?? Promise.resolve()).then(task);
  const done = () => {};
  tails.set(storage, result.then(done, done));
  return result;
}
