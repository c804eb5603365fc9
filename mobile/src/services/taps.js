// The second half of a double tap would land on whatever the first has put there: a dialog's
// backdrop, the Save button behind a sheet, the next row's bin. So the spot that was tapped is
// shielded for a moment. The rest of the screen answers as usual.
const DOUBLE_TAP_MS = 350;
const TICK_MS = 35;
export const SHIELD_REACH = 32;

let lastTouch = null;
let shield = null;
let timer;
let redraw;

function moveShield(spot) {
  shield = spot;
  redraw?.(spot);
}

// The time runs out in ticks, so that a screen that is slow to draw cannot use it all up.
function lowerShieldIn(ms) {
  clearTimeout(timer);
  if (ms > 0) timer = setTimeout(lowerShieldIn, TICK_MS, ms - TICK_MS);
  else moveShield(null);
}

// For a control that has just been pressed. A key leaves no spot to shield.
export function shieldLastTap() {
  if (!lastTouch) return;
  moveShield(lastTouch);
  lastTouch = null;
  lowerShieldIn(DOUBLE_TAP_MS);
}

// Gives a press handler that takes only the first half of a double tap.
export const shielded = (onPress) => () => {
  shieldLastTap();
  onPress();
};

// Notes where a touch begins, and says whether it is on the shield. A busy phone can aim a touch
// before the shield is drawn.
export function noteTouch(x, y) {
  const isShielded =
    Boolean(shield) && Math.max(Math.abs(x - shield.x), Math.abs(y - shield.y)) < SHIELD_REACH;
  lastTouch = isShielded ? null : { x, y };
  return isShielded;
}

// `listener` gets the shield's { x, y }, or null, until the function that this returns is called.
export function onShieldMoving(listener) {
  redraw = listener;
  return () => {
    clearTimeout(timer);
    lastTouch = shield = redraw = null;
  };
}
