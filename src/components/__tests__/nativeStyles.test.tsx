import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, processColor, StyleSheet, View } from 'react-native';

import { PHONE_WINDOW, runAndSettle, TABLET_WINDOW } from '../../../test/support/app';
import { enableNativeStyles } from '../../../test/support/nativeStyles';
import { createTestServices } from '../../../test/support/testServices';
import { ServicesContext } from '../../hooks/useServices';
import { IconButton } from '../IconButton';
import { ThemeProvider } from '../ThemeProvider';

const services = createTestServices();

function wrapInTheme(element, presetId = 'default') {
  return (
    <ServicesContext.Provider value={services}>
      <ThemeProvider presetId={presetId}>{element}</ThemeProvider>
    </ServicesContext.Provider>
  );
}

function renderIconButton() {
  render(wrapInTheme(<IconButton icon="close" accessibilityLabel="Close" onPress={jest.fn()} />));
  return screen.getByRole('button');
}

function getBackgroundColor() {
  return processColor(StyleSheet.flatten(screen.getByTestId('view').props.style).backgroundColor);
}

enableNativeStyles();

describe('native styles', () => {
  it('resolves a colour token again when the theme changes', () => {
    const view = <View testID="view" className="bg-background" />;
    render(wrapInTheme(view, 'light'));

    screen.rerender(wrapInTheme(view, 'default'));

    expect(getBackgroundColor()).toBe(processColor('#0b0b0c'));
  });

  it('applies an opacity modifier to a colour token', () => {
    render(wrapInTheme(<View testID="view" className="bg-secondary/40" />));

    expect(getBackgroundColor()).toBe(processColor('#a1a1a866'));
  });

  it('lets `style` override a class and keeps the other classes', () => {
    render(wrapInTheme(<View testID="view" className="h-11 w-11" style={{ width: 100 }} />));

    expect(screen.getByTestId('view')).toHaveStyle({ width: 100, height: 44 });
  });

  it('dims a control while it is pressed', () => {
    const button = renderIconButton();

    fireEvent(button, 'pressIn');

    expect(button.props.style.opacity).toBeCloseTo(0.6);
  });

  it.each([
    { name: 'a phone', window: PHONE_WINDOW, expectedSize: 44 },
    { name: 'a tablet', window: TABLET_WINDOW, expectedSize: 52 },
    { name: 'a wide, short window', window: { ...TABLET_WINDOW, height: 599 }, expectedSize: 44 },
  ])('makes an icon button $expectedSize pt on $name', async ({ window, expectedSize }) => {
    const button = renderIconButton();

    await runAndSettle(() => Dimensions.set({ window }));

    expect(button).toHaveStyle({ width: expectedSize, height: expectedSize });
  });
});
