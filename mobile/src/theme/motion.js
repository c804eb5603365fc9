export const ANIMATION = { scale: 1 };
