import { Appearance, Platform, TextInput } from 'react-native';

/**
 * On a phone, a covered screen keeps its size. The browser build collapses it, which makes a virtualized list measure
 * every row as 0 points high and render all of them.
 */
const COVERED_SCREEN_CSS =
  '[style*="display: none"] { display: flex !important; content-visibility: hidden; opacity: 0; pointer-events: none; }';

/** Adds the functions of React Native that the app and its libraries call and React Native for Web lacks. */
export function installBrowserPolyfills(): void {
  if (Platform.OS !== 'web') return;
  document.head.insertAdjacentHTML('beforeend', `<style>${COVERED_SCREEN_CSS}</style>`);
  const inputState = TextInput.State as unknown as Record<string, unknown>;
  inputState.currentlyFocusedInput ??= inputState.currentlyFocusedField;
  Appearance.setColorScheme ??= () => undefined;
}
