import MarkdownIt from 'markdown-it';

import type { Html } from '@/utils/print/html';

/** Only these constructs are parsed. HTML and images stay plain text, and a link keeps only its words. */
const markdownParser = MarkdownIt('zero').enable(['heading', 'list', 'table', 'emphasis', 'link', 'newline', 'escape']);
markdownParser.renderer.rules.link_open = () => '';
markdownParser.renderer.rules.link_close = () => '';

export function renderMarkdown(markdown: string): Html {
  return { markup: markdownParser.render(markdown) };
}
