import type { AccessibilityProps } from 'react-native';

/** Shorter than the drag delay, so that releasing a drag is never also a press. */
export const LONG_PRESS_DELAY_MS = 280;

/** Shared by the sortable cards and section chips. */
export const DRAG_PROPS = {
  dragActivationDelay: 320,
  dragActivationFailOffset: 8,
  activeItemScale: 1.05,
  inactiveItemOpacity: 0.7,
  enableActiveItemSnap: false,
  itemEntering: null,
  itemExiting: null,
};

const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier', indexOffset: -1 },
  { name: 'moveLater', label: 'Move later', indexOffset: 1 },
];

interface MovableItem {
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
}

/** The screen reader's alternative to dragging. */
export function getMoveActionProps({ isFirst, isLast, onMove }: MovableItem): AccessibilityProps {
  const actions = MOVE_ACTIONS.filter(({ indexOffset }) => (indexOffset < 0 ? !isFirst : !isLast));
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) onMove(action.indexOffset);
    },
  };
}
