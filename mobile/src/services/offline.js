// A phone has the whole app installed.
export const keepAppOffline = () => {};
