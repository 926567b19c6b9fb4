import type { ReactElement } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { Row } from '@/components/ui/stack';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import { selectContent } from '@/store/content';
import { openRule } from '@/store/overlays';

/** Chips that open glossary entries. */
export function RuleChips({ entryIds }: { entryIds: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { glossaryEntries } = getContentIndex(useAppSelector(selectContent));
  return (
    <Row isWrapping>
      {entryIds
        .flatMap((entryId) => glossaryEntries.get(entryId) ?? [])
        .map(({ id, title }) => (
          <AppChip key={id} label={title} onPress={() => dispatch(openRule(id))} />
        ))}
    </Row>
  );
}
