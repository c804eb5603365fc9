// The web build is served by the accounts server itself.
export const apiAddress = () => window.location.origin;
