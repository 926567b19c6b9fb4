const MAX_STEM_LENGTH = 60;

/** Characters that a file system or a file URI treats specially, with control characters and direction overrides. */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069"#%*./:<>?[\\\]^`{|}]/g;

/** Returns `title` followed by `suffix`, as a name that is valid on iOS, Android and Windows. */
export function createFileName(title: string, suffix: string): string {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_STEM_LENGTH).join('').trimEnd();
  return (stem || 'Unnamed') + suffix;
}
