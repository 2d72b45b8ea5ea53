import { StyleSheet } from 'react-native';

import { findVisibleElements, getLabel, isHostElement } from './elements';

const MIN_TARGET_SIZE_PT = 44;
/** Piano keys are as wide as their strip allows. */
const PIANO_KEY_LABEL_PATTERN = /^[A-G][♯♭]?-?\d$/;
/** These native views supply their own role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider'];

function isNativeControl({ type }) {
  return NATIVE_CONTROL_TYPES.includes(type);
}

/** `Pressable` passes `onClick` to its host view. */
function isControl(element) {
  const { onClick, onPress, onAccessibilityAction } = element.props;
  return isNativeControl(element) || Boolean(onClick ?? onPress ?? onAccessibilityAction);
}

function hasRole(element) {
  return isNativeControl(element) || Boolean(element.props.role ?? element.props.accessibilityRole);
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function getStyle(element) {
  return (isHostElement(element) && StyleSheet.flatten(element.props.style)) || {};
}

/** Jest runs no layout, so this derives a lower bound from the styles. */
function getMinHeight(element): number {
  if (typeof element === 'string') return 0;
  const style = getStyle(element);
  if (typeof style.height === 'number') return style.height;

  const { minHeight = 0, fontSize = 0, borderWidth = 0, rowGap = 0, padding = 0 } = style;
  const { paddingTop = padding, paddingBottom = padding } = style;
  const childHeights = element.children.map(getMinHeight);
  const contentHeight =
    style.flexDirection === 'row' || element.type === 'Text'
      ? Math.max(fontSize, ...childHeights)
      : childHeights.reduce((total, height) => total + rowGap + height, -rowGap);
  return Math.max(minHeight, contentHeight + paddingTop + paddingBottom + 2 * borderWidth);
}

function getHostParent({ parent }) {
  return isHostElement(parent) ? parent : getHostParent(parent);
}

/** Such a control, for example a pad, takes its height from the window. */
function isFillingColumn(control) {
  const { flexDirection = 'column' } = getStyle(getHostParent(control));
  return flexDirection === 'column' && getStyle(control).flexBasis === '0%';
}

function hasMinTargetSize(control) {
  // The slider package fixes the size of its native view.
  if (control.type === 'RNCSlider' || PIANO_KEY_LABEL_PATTERN.test(getLabel(control))) return true;
  const isTooNarrow = getStyle(control).width < MIN_TARGET_SIZE_PT;
  const isTooShort = !isFillingColumn(control) && getMinHeight(control) < MIN_TARGET_SIZE_PT;
  return !isTooNarrow && !isTooShort;
}

const CONTROL_RULES = {
  'has no role': hasRole,
  'has no label': (control) => Boolean(getLabel(control)),
  'is inside another accessible element': (control) => !hasAccessibleAncestor(control),
  [`can be smaller than ${MIN_TARGET_SIZE_PT} pt`]: hasMinTargetSize,
};

/** Checks each visible control. Requires `enableNativeStyles`. */
export function listControlViolations(): string[] {
  return findVisibleElements(isControl).flatMap((control) =>
    Object.entries(CONTROL_RULES)
      .filter(([, isSatisfied]) => !isSatisfied(control))
      .map(([violation]) => `"${getLabel(control)}" ${violation}`),
  );
}
