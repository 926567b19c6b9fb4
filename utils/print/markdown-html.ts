import { createMarkdownParser } from '@/utils/markdown-parser';
import type { Html } from '@/utils/print/html';

/** On paper, a link keeps only its words. */
const markdownParser = createMarkdownParser();
markdownParser.renderer.rules.link_open = () => '';
markdownParser.renderer.rules.link_close = () => '';

export function renderMarkdown(markdown: string): Html {
  return { markup: markdownParser.render(markdown) };
}
