import { format } from 'node:util';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Reanimated warns when an animated ref to a scroll view has no node handle.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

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
