import type { ReactElement } from 'react';

import { FavoriteToggle } from '@/components/favorites/favorite-toggle';
import { RuleBody } from '@/components/glossary/rule-body';
import { IconAction } from '@/components/ui/icon-action';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useGlossaryEntry } from '@/hooks/use-content';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { closeRules, returnToPreviousRule } from '@/store/overlays';

function OpenRuleSheet({ entryId, hasPrevious }: { entryId: string; hasPrevious: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const entry = useGlossaryEntry(entryId);
  if (!entry) return null;
  const handleBack = (): void => void dispatch(returnToPreviousRule());
  return (
    <ModalSheet
      title={entry.title}
      subtitle={entry.category}
      scrollKey={entry.id}
      leading={hasPrevious && <IconAction icon="chevron-left" label="Previous rule" onPress={handleBack} />}
      trailing={<FavoriteToggle kind="glossary" refId={entry.id} name={entry.title} />}
      onBack={handleBack}
      onClose={() => dispatch(closeRules())}
    >
      <RuleBody entry={entry} />
    </ModalSheet>
  );
}

/** Shows the rule that a link opened, above the screen that the link is on. Back retraces the links followed. */
export function RuleSheet(): ReactElement | null {
  const ruleIds = useAppSelector((state) => state.overlays.ruleIds);
  const entryId = ruleIds.at(-1);
  return entryId ? <OpenRuleSheet entryId={entryId} hasPrevious={ruleIds.length > 1} /> : null;
}
