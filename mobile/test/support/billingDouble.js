// Stands in front of a Billing and passes its calls on, unless told otherwise:
//
//   slow(ms)        each call takes that long
//   unreachable()   each call rejects
//   refuse()        a purchase resolves as failed, and the other calls reject
//   heal()          ends all three
export function createBillingDouble() {
  let fault = {};

  const guarded =
    (name, call) =>
    async (...args) => {
      const { ms, unreachable, refusing } = fault;
      if (ms) await new Promise((resolve) => setTimeout(resolve, ms));
      if (unreachable) throw new Error('The store could not be reached');
      if (!refusing) return call(...args);
      if (name === 'purchase') return { outcome: 'failed' };
      throw new Error('The store refused');
    };

  return {
    around: (billing) =>
      Object.fromEntries(
        Object.entries(billing).map(([name, call]) => [name, guarded(name, call)]),
      ),
    slow: (ms) => void (fault = { ms }),
    unreachable: () => void (fault = { unreachable: true }),
    refuse: () => void (fault = { refusing: true }),
    heal: () => void (fault = {}),
  };
}
