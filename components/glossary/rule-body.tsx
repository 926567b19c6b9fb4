import type { ReactElement } from 'react';

import { RulesText } from '@/components/markdown/rules-text';
import { AppChip } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { useGlossaryEntry } from '@/hooks/use-content';
import { useAppDispatch } from '@/hooks/use-store';
import { openRule } from '@/store/overlays';
import type { GlossaryEntry } from '@/types/glossary';

function RelatedRuleChip({ entryId }: { entryId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const entry = useGlossaryEntry(entryId);
  return entry ? <AppChip label={entry.title} onPress={() => dispatch(openRule(entryId))} /> : null;
}

interface RuleBodyProps {
  entry: GlossaryEntry;
}

/** The rule's text, then the related entries that the text does not already link to. */
export function RuleBody({ entry }: RuleBodyProps): ReactElement {
  const relatedIds = entry.links.filter((id) => !entry.text.includes(`(rule:${id})`));
  return (
    <Column gap="md">
      <RulesText markdown={entry.text} />
      {relatedIds.length > 0 && (
        <Row isWrapping>
          <AppText variant="label" color="secondaryText">
            See also
          </AppText>
          {relatedIds.map((id) => (
            <RelatedRuleChip key={id} entryId={id} />
          ))}
        </Row>
      )}
    </Column>
  );
}
