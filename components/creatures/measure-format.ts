/** Makes the spaces around a number non-breaking, so that "AC 12" and "Climb 30 ft." each stay on one line. */
export function preventMeasureBreaks(text: string): string {
  return text.replace(/(\w) (?=[+−]?\d|ft\.|HP)/g, '$1\u00A0');
}
