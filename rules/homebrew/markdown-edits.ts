export interface TextSelection {
  start: number;
  end: number;
}

const BOLD_PLACEHOLDER = 'Bold';

function replaceSelection(text: string, { start, end }: TextSelection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Spaces at the ends of the selection stay outside the marks, because Markdown ignores marks beside a space. */
export function insertBold(text: string, selection: TextSelection): string {
  const selectedText = text.slice(selection.start, selection.end);
  const words = selectedText.trim();
  const replacement = words ? selectedText.replace(words, () => `**${words}**`) : `**${BOLD_PLACEHOLDER}**`;
  return replaceSelection(text, selection, replacement);
}

/** Starts a list item on a new line after the selection. */
export function insertBullet(text: string, { end }: TextSelection): string {
  const isAtLineStart = end === 0 || text[end - 1] === '\n';
  return replaceSelection(text, { start: end, end }, isAtLineStart ? '- ' : '\n- ');
}

/** Links the selected words, or inserts `name`, to `target` (`rule:<id>` or `spell:<id>`). */
export function insertLink(text: string, selection: TextSelection, name: string, target: string): string {
  const label = (text.slice(selection.start, selection.end) || name).replace(/[[\]]/g, '');
  return replaceSelection(text, selection, `[${label}](${target})`);
}
