const GRACE_MS = 5000;

// Remembers what is still under way, so that a shutdown can wait for it, though not for ever.
export function createPendingWork() {
  const pending = new Set();
  return {
    add(work) {
      const forget = () => pending.delete(work);
      pending.add(work);
      work.then(forget, forget);
    },

    finish: () =>
      new Promise((resolve) => {
        const deadline = setTimeout(resolve, GRACE_MS);
        Promise.allSettled(pending).then(() => {
          clearTimeout(deadline);
          resolve();
        });
      }),
  };
}
