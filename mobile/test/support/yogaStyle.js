import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

// Hands a React Native style to a Yoga node. Whatever does not affect layout is left out.

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
const pascalCase = (words) => words.split('-').map(capitalised).join('');

const LENGTHS = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight'];
const FLEX = ['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'];
const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
const EDGES = ['', 'Horizontal', 'Vertical', ...SIDES];

const edgeOf = (name) => Edge[name || 'All'];
const plain = (setter) => (node, value) => node[setter](value);
const keyword = (setter, values) => (node, value) => node[setter](values[pascalCase(value)]);
const along = (setter, where) => (node, value) => node[setter](where, value);

const SETTERS = {
  ...Object.fromEntries([
    ...[...LENGTHS, ...FLEX].map((name) => [name, plain(`set${capitalised(name)}`)]),
    ...SIDES.map((side) => [side.toLowerCase(), along('setPosition', edgeOf(side))]),
    ...EDGES.flatMap((edge) => [
      [`margin${edge}`, along('setMargin', edgeOf(edge))],
      [`padding${edge}`, along('setPadding', edgeOf(edge))],
      [`border${edge}Width`, along('setBorder', edgeOf(edge))],
    ]),
  ]),
  inset: along('setPosition', Edge.All),
  gap: along('setGap', Gutter.All),
  rowGap: along('setGap', Gutter.Row),
  columnGap: along('setGap', Gutter.Column),
  alignContent: keyword('setAlignContent', Align),
  alignItems: keyword('setAlignItems', Align),
  alignSelf: keyword('setAlignSelf', Align),
  display: keyword('setDisplay', Display),
  flexDirection: keyword('setFlexDirection', FlexDirection),
  flexWrap: keyword('setFlexWrap', { ...Wrap, Nowrap: Wrap.NoWrap }),
  justifyContent: keyword('setJustifyContent', Justify),
  overflow: keyword('setOverflow', Overflow),
  position: keyword('setPositionType', PositionType),
};

export function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) SETTERS[name]?.(node, value);
  }
}
