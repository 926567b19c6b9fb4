import type { ReactElement } from 'react';

import { StatBlockSheet } from '@/components/creatures/stat-block-sheet';
import { RulesText } from '@/components/markdown/rules-text';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { Section } from '@/components/ui/section';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import type { ResolvedCompanion } from '@/rules';

/** A companion's stat block at the level of its casting, and how to command it. */
export function CompanionSheet({
  sheet,
  companion,
  onClose,
}: OverlayProps & { companion: ResolvedCompanion }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const { id: companionId, name, definition, statBlock } = companion;

  function dismissCompanion(): void {
    onClose();
    executeCommand({ type: 'dismissCompanion', companionId });
  }

  return (
    <StatBlockSheet title={name} statBlock={statBlock} onClose={onClose}>
      <Section title="Commanding it">
        <RulesText markdown={definition.text} />
      </Section>
      <AppButton label="Dismiss" accessibilityLabel={`Dismiss ${name}`} variant="danger" onPress={dismissCompanion} />
    </StatBlockSheet>
  );
}
