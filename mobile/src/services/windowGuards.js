// A phone runs one copy of the app, and has no page to close.
export const claimBooks = async () => {};
export const guardUnload = () => () => {};
export const markAddress = () => () => {};
