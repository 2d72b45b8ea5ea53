import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { runAndSettle } from './app';

/** Both presses arrive before the next render. */
export function doubleTapButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function runAccessibilityAction(label: string, actionName: string) {
  const control = screen.getByLabelText(label);
  return runAndSettle(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
