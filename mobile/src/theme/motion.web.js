// A browser has no native driver, so React would redraw at every frame of Paper's animations.
export const ANIMATION = { scale: 0 };
