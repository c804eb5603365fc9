import { Dimensions } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { boxesIn } from './layout';

// Less than this cannot be seen.
const SLACK = 1;

export const heightOf = ({ top, bottom }) => bottom - top;

export function safeArea() {
  const { width, height } = Dimensions.get('window');
  const { top, bottom } = initialWindowMetrics.insets;
  return { left: 0, top, right: width, bottom: height - bottom };
}

const overlap = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

// Scrolling brings any part of the content into view, but only along one axis.
function roomInside(box, room) {
  if (!box.scrolls) return box.clips || box.props.role === 'dialog' ? overlap(box, room) : room;
  const { left, top, right, bottom } = box.children.at(-1);
  return { ...overlap(box, room), ...(box.props.horizontal ? { left, right } : { top, bottom }) };
}

const nameOf = (box) => {
  if (box.props.role === 'dialog') return undefined;
  return box.scrolls ? 'A scrolling area' : box.label || box.text;
};

// The texts and controls that cannot be seen whole, even by scrolling.
export function clippedIn(box, room = safeArea()) {
  const lost = Math.max(
    room.left - box.left,
    room.top - box.top,
    box.right - room.right,
    box.bottom - room.bottom,
  );
  if (nameOf(box) && lost > SLACK) return [`${nameOf(box)} loses ${Math.round(lost)} points`];
  return box.children.flatMap((child) => clippedIn(child, roomInside(box, room)));
}

export const scrollIn = (box) =>
  boxesIn(box).find(({ scrolls, props }) => scrolls && !props.horizontal);

// How far she must scroll to reach the end.
export function pointsToScroll(box) {
  const scroll = scrollIn(box);
  return scroll ? Math.max(0, Math.round(scroll.children.at(-1).bottom - scroll.bottom)) : 0;
}
