import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
