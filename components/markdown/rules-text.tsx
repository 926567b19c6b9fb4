import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, {
  type ASTNode,
  AstRenderer,
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { ContentLinkText, DiceText } from '@/components/markdown/inline-nodes';
import { MarkdownTable, MarkdownTableCell, TableRow } from '@/components/markdown/table-nodes';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { FONTS } from '@/constants/theme';
import { parseContentLink } from '@/utils/markdown';
import { createMarkdownParser } from '@/utils/markdown-parser';

/** The capture group keeps the dice in the result of `split`, at the odd indexes. */
const DICE_PATTERN = /\b([1-9]\d?d(?:100|20|12|10|[468])(?: \+ \d{1,3})?)\b/;

const markdownParser = createMarkdownParser();

/** Puts word joiners around the dash of a range such as 06–13, so that it stays on one line. */
function preventRangeBreaks(text: string): string {
  return text.replace(/(\d)–(?=\d)/g, '$1\u2060–\u2060');
}

function renderText(node: ASTNode, _children: ReactNode[], parents: ASTNode[]): ReactNode {
  if (hasParents(parents, 'link')) return node.content;
  return preventRangeBreaks(node.content)
    .split(DICE_PATTERN)
    .map((part, index) => (index % 2 === 1 ? <DiceText key={`${node.key}-${index}`} expression={part} /> : part));
}

function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactNode {
  const isHeading = parent.type.startsWith('heading');
  return (
    <AppText
      key={node.key}
      variant={isHeading ? 'heading' : 'rules'}
      color={isHeading || parent.type === 'th' ? 'goldText' : 'text'}
      style={[parent.type === 'td' && styles.cellText, parent.type === 'th' && styles.headerCellText]}
    >
      {children}
    </AppText>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactNode {
  const marker = list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <Row key={node.key} style={styles.listItem}>
      <AppText variant="rules" color="goldText">
        {marker}
      </AppText>
      <Column isFlexible gap="xs">
        {children}
      </Column>
    </Row>
  );
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactNode {
  const link = parseContentLink(node.attributes.href);
  return link ? (
    <ContentLinkText key={node.key} link={link}>
      {children}
    </ContentLinkText>
  ) : (
    children
  );
}

const renderChildren: RenderFunction = (_node, children) => children;
const renderList: RenderFunction = (node, children) => (
  <Column key={node.key} gap="sm">
    {children}
  </Column>
);
const renderCell: RenderFunction = (node, children) => (
  <MarkdownTableCell key={node.key} columnIndex={node.index}>
    {children}
  </MarkdownTableCell>
);

const RENDER_RULES: RenderRules = {
  body: (_node, children) => <Column gap="md">{children}</Column>,
  paragraph: renderChildren,
  heading1: renderChildren,
  heading2: renderChildren,
  heading3: renderChildren,
  heading4: renderChildren,
  heading5: renderChildren,
  heading6: renderChildren,
  textgroup: renderTextGroup,
  text: renderText,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  em: (node, children) => (
    <Text key={node.key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  link: renderLink,
  blocklink: renderChildren,
  softbreak: () => '\n',
  hardbreak: () => null,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  table: (node, children) => (
    <MarkdownTable key={node.key} table={node}>
      {children}
    </MarkdownTable>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, [section]) => (
    <TableRow key={node.key} isHeader={section.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
  unknown: () => null,
};

const renderer = new AstRenderer(RENDER_RULES, {});

interface RulesTextProps {
  markdown: string;
}

/** Rules text whose links open the app's own entries and whose dice roll on a tap. */
export function RulesText({ markdown }: RulesTextProps): ReactElement {
  return (
    <Markdown renderer={renderer} markdownit={markdownParser}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: FONTS.semiBold },
  emphasis: { fontFamily: FONTS.italic },
  listItem: { alignItems: 'flex-start' },
  cellText: { fontSize: 14, lineHeight: 20 },
  headerCellText: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
});
