import { Appearance, TextInput } from 'react-native';

/** Adds the functions of React Native that the app and its libraries call and React Native for Web lacks. */
export function installBrowserPolyfills(): void {
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;
  Appearance.setColorScheme ??= () => undefined;
}
