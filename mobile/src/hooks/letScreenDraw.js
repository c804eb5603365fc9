// Awaited before work that will hold the screen still, so that a word about it is shown first.
export const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));
