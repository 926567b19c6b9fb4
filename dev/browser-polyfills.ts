import { TextInput } from 'react-native';

/** React Native for Web has only the older name of this function, and the bottom sheet's text input calls the newer one. */
export function installBrowserPolyfills(): void {
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;
}
