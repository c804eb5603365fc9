import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Errata, loadYoga, MeasureMode } from 'yoga-layout/load';
import { wait } from './driver';
import { textSize } from './textSize';
import { applyStyle } from './yogaStyle';

// Lays out what the app has rendered with Yoga, the engine that phones use. The result is a tree of
// boxes: { label, text, props, scrolls, clips, left, top, right, bottom, children }, with edges in
// points from the window's corner.

let Yoga, config;

beforeAll(async () => {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // React Native keeps Yoga's old departures from the flexbox standard.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
});

// Call it before the app starts.
export function setWindow({ width, height, insets, fontScale = 1 }) {
  const window = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window, screen: window });
  Object.assign(initialWindowMetrics.frame, { width, height });
  Object.assign(initialWindowMetrics.insets, insets);
}

const isScroll = (element) => element?.type === 'RCTScrollView';
const isText = ({ type }) => type === 'Text' || type === 'TextInput';
const textOf = (node) => (node.type ? (node.children ?? []).map(textOf).join('') : node);

// Jest's ScrollView leaves out the styles that the real one gives to itself and to its content.
function styleOf(element, parent) {
  const along = ({ props }) => ({ flexDirection: props.horizontal ? 'row' : 'column' });
  return StyleSheet.flatten([
    isScroll(element) && { ...along(element), flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
    isScroll(parent) && [along(parent), parent.props.contentContainerStyle],
    element.props.style,
  ]);
}

function measure(element, style) {
  const { allowFontScaling, maxFontSizeMultiplier, multiline, numberOfLines } = element.props;
  const largest = allowFontScaling === false ? 1 : maxFontSizeMultiplier || Infinity;
  const isInput = element.type === 'TextInput';
  return (width, mode) =>
    textSize(isInput ? (element.props.value ?? '') : textOf(element), {
      style,
      scale: Math.min(Dimensions.get('window').fontScale, largest),
      numberOfLines: isInput && !multiline ? 1 : numberOfLines,
      maxWidth: mode === MeasureMode.Undefined ? Infinity : width,
    });
}

function build(element, parent) {
  const style = styleOf(element, parent);
  const node = Yoga.Node.create(config);
  applyStyle(node, style);
  if (isText(element)) node.setMeasureFunc(measure(element, style));
  const inner = isText(element) ? [] : (element.children ?? []);
  const children = inner.map((child) => build(child, element));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, style, node, children };
}

// A transform's scale is about the middle of the view, and carries on to its children.
function boxOf({ element, style, node, children }, parent) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const ownScale = style.transform?.find((step) => 'scale' in step)?.scale ?? 1;
  const scale = parent.scale * ownScale;
  const left = parent.left + parent.scale * (x + (width * (1 - ownScale)) / 2);
  const top = parent.top + parent.scale * (y + (height * (1 - ownScale)) / 2);
  const { props } = element;
  const drawn = children.filter((child) => child.style.opacity !== 0);
  return {
    props,
    label: props['aria-label'] ?? props.accessibilityLabel,
    text: element.type === 'Text' ? textOf(element) : undefined,
    scrolls: isScroll(element),
    clips: style.overflow === 'hidden',
    layout: { x, y, width, height },
    left,
    top,
    right: left + width * scale,
    bottom: top + height * scale,
    children: drawn.map((child) => boxOf(child, { left, top, scale })),
  };
}

function layOutWindow() {
  const { width, height } = Dimensions.get('window');
  const tree = build({ type: 'View', props: {}, children: [screen.toJSON()].flat() });
  tree.node.calculateLayout(width, height);
  const window = boxOf(tree, { left: 0, top: 0, scale: 1 });
  tree.node.freeRecursive();
  return window;
}

export const boxesIn = (box) => [box, ...box.children.flatMap(boxesIn)];

const frontDialog = () => boxesIn(layOutWindow()).findLast(({ props }) => props.role === 'dialog');

// A list draws its next rows after a pause.
const NEXT_ROWS_MS = 100;

function tellSize({ props, layout, children }) {
  const content = children.at(-1)?.layout;
  props.onLayout?.({ persist() {}, nativeEvent: { layout } });
  if (content) props.onContentSizeChange?.(content.width, content.height);
}

// The box of the dialog or sheet in front. Some views draw only once they are told their size.
export async function layOutDialog() {
  act(() => boxesIn(frontDialog()).forEach(tellSize));
  await wait(NEXT_ROWS_MS);
  return frontDialog();
}
