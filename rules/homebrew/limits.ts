/** The most characters that each kind of homebrew text field holds. */
export const MAX_LENGTHS = {
  name: 60,
  phrase: 80,
  sentence: 300,
  text: 10_000,
} as const;

export const MAX_FEATURE_COUNT = 40;
export const MAX_OPTION_COUNT = 40;
export const MAX_ROLL_COUNT = 10;

/** Leaves room for the record's envelope below the sync limit of 256 KB. */
export const MAX_ENTRY_BYTES = 240_000;
