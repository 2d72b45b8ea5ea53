import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

export function isHostElement(element) {
  return typeof element.type === 'string';
}

export function findHostElements(predicate) {
  return screen.UNSAFE_root.findAll((element) => isHostElement(element) && predicate(element));
}

export function findVisibleElements(predicate) {
  return findHostElements((element) => predicate(element) && !isHiddenFromAccessibility(element));
}

export function getLabel({ props }): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** The sheets and dialogs that a screen reader can reach. */
export function listOverlayTitles(): string[] {
  return findVisibleElements(({ props }) => props.role === 'dialog').map(getLabel);
}
