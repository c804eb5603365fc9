// A phone has no address bar, and the app opens no links.
export const LINKING = undefined;
