import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEFAULT_KEY_BINDINGS } from '../../src/core/controls/keyBindings';
import { useExpoKeyPresses } from '../../src/platform/expo/useExpoKeyPresses';

const mockListeners = new Map<string, (event: object) => void>();
// Only the native half of expo-key-event is replaced, so its own key tables are under test.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    startListening: () => undefined,
    stopListening: () => undefined,
    addListener(eventName: string, listener: (event: object) => void) {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
  }),
}));

/** Enter, the arrows up, down, right and left, W and S: Android key codes or USB HID usages. */
const DEFAULT_KEY_CODES =
  Platform.OS === 'android' ? [66, 19, 20, 22, 21, 51, 47] : [40, 82, 81, 79, 80, 26, 22];

function pressKeys(keyCodes: number[], repeat = false) {
  const listener = jest.fn();
  renderHook(() => useExpoKeyPresses(listener));
  for (const keyCode of keyCodes) {
    mockListeners.get('onKeyPress')?.({ key: String(keyCode), repeat });
    mockListeners.get('onKeyRelease')?.({ key: String(keyCode), repeat: false });
  }
  return listener.mock.calls.map(([pressControl]) => pressControl);
}

test('the platform delivers each default key once, under its bound name', () => {
  expect(pressKeys(DEFAULT_KEY_CODES)).toEqual(
    Object.values(DEFAULT_KEY_BINDINGS).map((key) => ({ key, isRepeat: false })),
  );
});

test('a held key is marked as a repeat', () => {
  expect(pressKeys(DEFAULT_KEY_CODES.slice(0, 1), true)).toEqual([
    { key: 'Enter', isRepeat: true },
  ]);
});

test("key code 4 is ignored as Android's back button, and is the letter A on iOS", () => {
  // expo-key-event warns about a key code that has no name.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const expectedPresses = Platform.OS === 'android' ? [] : [{ key: 'KeyA', isRepeat: false }];
  expect(pressKeys([4])).toEqual(expectedPresses);
});
