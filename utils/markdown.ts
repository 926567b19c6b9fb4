export interface ContentLink {
  kind: 'rule' | 'spell';
  id: string;
}

const CONTENT_LINK_PATTERN = /^(rule|spell):([\w-]+)$/;

/** Returns `undefined` for any target that is not one of the app's own entries. */
export function parseContentLink(href: string): ContentLink | undefined {
  const match = CONTENT_LINK_PATTERN.exec(href);
  return match ? { kind: match[1] as ContentLink['kind'], id: match[2] } : undefined;
}

/** Keeps the words and the line breaks of `markdown`, and drops its markup. */
export function convertToPlainText(markdown: string): string {
  return markdown
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/^\|[-:| ]+\|\n/gm, '')
    .replace(/^\| ?| ?\|$|^#+ |[*_]/gm, '')
    .replace(/ ?\| ?/g, ' · ')
    .replace(/^( *)- /gm, '$1• ')
    .trim();
}
