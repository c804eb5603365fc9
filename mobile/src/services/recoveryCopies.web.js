// A browser clears all of a site's storage together, so a second copy there would save nothing.
export function renewRecoveryCopy() {}
export const findRecoveryCopies = () => [];
export function removeRecoveryCopies() {}
