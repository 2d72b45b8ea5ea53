import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, processColor, StyleSheet } from 'react-native';
import { getStyle, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { findHostElements } from './elements';

/** The same value as in metro.config.js. */
const INLINE_REM = 16;

function compileTailwindCss(): string {
  const cliPath = require.resolve('tailwindcss/lib/cli.js');
  return execFileSync(process.execPath, [cliPath, '--input', 'global.css', '--no-autoprefixer'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Resolves `className` props as a phone does, in every test of the calling file. */
export function enableNativeStyles() {
  const css = compileTailwindCss();
  setupAllComponents();
  beforeEach(() => {
    registerCSS(css, { inlineRem: INLINE_REM });
    // NativeWind uses `console.log` to warn that a class change remounted a component.
    jest.spyOn(console, 'log').mockImplementation(console.warn);
  });
}

function isUnsupportedClass(className: string): boolean {
  const ruleSet = getStyle(className);
  return !ruleSet || Boolean(ruleSet.warnings);
}

function listUnsupportedClasses(): string[] {
  const classNames = screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props.className, props.contentContainerClassName])
    .flatMap((classList) => classList?.match(/\S+/g) ?? []);
  return [...new Set(classNames)]
    .filter(isUnsupportedClass)
    .map((className) => `class "${className}" has no native style`);
}

/** NativeWind removes the prop from each component that it styles. */
function listIgnoredClasses(): string[] {
  return findHostElements(({ props }) => props.className).map(
    ({ type, props }) => `${type} ignores className "${props.className}"`,
  );
}

function listInvalidColors(): string[] {
  return findHostElements(({ props }) => props.style)
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style)))
    .filter(([property, value]) => /color$/i.test(property) && processColor(value) === undefined)
    .map(([property, value]) => `${property} has the invalid value ${value}`);
}

/** Checks each mounted element. Requires `enableNativeStyles`. */
export function listStyleViolations(): string[] {
  return [...listUnsupportedClasses(), ...listIgnoredClasses(), ...listInvalidColors()];
}
