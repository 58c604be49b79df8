import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const capitalised = (name) => name.replace(/(^|-)(\w)/g, (_match, _dash, letter) => letter.toUpperCase());
const NUMBERS = /^(flex|flexGrow|flexShrink|flexBasis|aspectRatio|width|height|(min|max)(Width|Height))$/;
const ENUMS = {
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  overflow: Overflow,
};
const GUTTERS = { gap: Gutter.All, columnGap: Gutter.Column, rowGap: Gutter.Row };
// What ScrollView adds to its style on a phone.
const SCROLL_VIEW = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style).filter((entry) => entry[1] !== undefined)) {
    const [, box, edge] =
      /^(margin|padding|border)(|Top|Right|Bottom|Left|Horizontal|Vertical)(Width)?$/.exec(name) ?? [];
    if (box) node[`set${capitalised(box)}`](Edge[edge || 'All'], value);
    else if (NUMBERS.test(name)) node[`set${capitalised(name)}`](value ?? undefined);
    else if (name in ENUMS) node[`set${capitalised(name)}`](ENUMS[name][capitalised(value)]);
    else if (name in GUTTERS) node.setGap(GUTTERS[name], value);
    else if (name === 'position') node.setPositionType(PositionType[capitalised(value)]);
    else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(Edge[capitalised(name)], value);
  }
}

const textOf = (view) => (typeof view === 'string' ? view : view.children.map(textOf).join(''));

function measureText(view, maxWidth) {
  const { fontSize } = StyleSheet.flatten(view.props.style);
  const length = 0.6 * fontSize * textOf(view).length;
  const width = Math.min(length, maxWidth || length);
  return { width, height: 1.4 * fontSize * Math.ceil(length / width) };
}

// Removing a child clears its cache, so those that stay are left in place.
function adopt(node, children) {
  const before = node.adopted ?? [];
  before.filter((child) => !children.includes(child)).forEach((child) => node.removeChild(child));
  children.forEach((child, place) => before.includes(child) || node.insertChild(child, place));
  node.adopted = children;
}

/**
 * Lays the rendered app out with the phone's own engine. As on a phone, a view keeps its node from one layout
 * to the next, with all that Yoga has cached for it. Text is measured roughly.
 */
export async function createLayout() {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  const nodes = new Map();

  function mirror(view, style = view.props.style) {
    if (!nodes.has(view)) nodes.set(view, Yoga.Node.create(config));
    const [node, styled] = [nodes.get(view), Yoga.Node.create(config)];
    const scrolls = view.type === 'RCTScrollView';
    applyStyle(styled, StyleSheet.flatten([scrolls && SCROLL_VIEW, style]));
    node.copyStyle(styled);
    if (view.type === 'Text') node.setMeasureFunc((maxWidth) => measureText(view, maxWidth));
    else
      adopt(
        node,
        view.children.map((child) => mirror(child, scrolls ? view.props.contentContainerStyle : undefined)),
      );
    return node;
  }

  function boxOf(view) {
    const { left, top, width, height } = nodes.get(view).getComputedLayout();
    const origin = nodes.has(view.parent) ? boxOf(view.parent) : { x: 0, y: 0 };
    return { x: origin.x + left, y: origin.y + top, width, height };
  }

  /** Lays out the screen in front, and returns the function that gives a view's box. */
  return function layOut({ width, height }) {
    const page = screen.container.queryAll(({ props }) => props.role === 'main').at(-1);
    mirror(page).calculateLayout(width, height);
    return boxOf;
  };
}
