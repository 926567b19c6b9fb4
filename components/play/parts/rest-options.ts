export const REST_OPTIONS = [
  { value: 'short', label: 'Short Rest' },
  { value: 'long', label: 'Long Rest' },
] as const;
