import { normalizeSpaces } from './factories';

/** The props of all nodes of `type` in a tree as react-native-android-widget sends it to Android. */
export function findNodeProps(tree, type) {
  const childProps = (tree.children ?? []).flatMap((child) => findNodeProps(child, type));
  return tree.type === type ? [tree.props, ...childProps] : childProps;
}

export function getTexts(tree) {
  return findNodeProps(tree, 'TextWidget').map(({ text }) => normalizeSpaces(text));
}
