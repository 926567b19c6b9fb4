/** For `maintainVisibleContentPosition`. By default FlashList keeps the first visible row in place when its data changes. */
export const NO_SCROLL_ANCHORING = { disabled: true };
