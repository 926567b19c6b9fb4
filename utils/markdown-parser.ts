import MarkdownIt from 'markdown-it';

// Homebrew text of a legal length can expand to a table of 65,000 cells, or to emphasis 2,500 levels deep. The first
// would hang a renderer, and the second would overflow its stack.
const MAX_BLOCK_TOKEN_COUNT = 5000;
const MAX_INLINE_LEVEL = 10;

const plainTextParser = MarkdownIt('zero').enable('newline');

/** Returns a parser for rules text. HTML, images and bare URLs stay plain text, as does markup above the limits. */
export function createMarkdownParser(): MarkdownIt {
  const parser = MarkdownIt('zero').enable(['heading', 'list', 'table', 'emphasis', 'link', 'newline', 'escape']);
  parser.core.ruler.push('limit_complexity', (state) => {
    const isTooComplex =
      state.tokens.length > MAX_BLOCK_TOKEN_COUNT ||
      state.tokens.some(({ children }) => children?.some(({ level }) => level > MAX_INLINE_LEVEL));
    if (isTooComplex) state.tokens = plainTextParser.parse(state.src, state.env);
  });
  return parser;
}
