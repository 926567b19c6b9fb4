import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useIsLargeText } from '@/hooks/use-large-text';
import type { Sheet } from '@/types/sheet';

/** Says which Beast the numbers below belong to, and reverts in one tap. Renders nothing outside a form. */
export function FormCard({ sheet: { characterId, form, flags } }: { sheet: Sheet }): ReactElement | null {
  const executeCommand = usePlayCommand(characterId);
  const openOverlay = useOpenOverlay();
  const isLargeText = useIsLargeText();
  if (!form) return null;
  const { actionId, actionName, statBlock } = form;
  const status = joinFacts([actionName, flags.noSpellcasting && 'No\u00A0spells']);
  const features = [...statBlock.actions.filter(({ attack }) => !attack), ...(statBlock.traits ?? [])];
  const featureNames = features.map(({ name }) => name).join(', ');
  return (
    <Card isFlush isHighlighted>
      <ListRow
        icon={isLargeText ? undefined : 'paw'}
        title={statBlock.name}
        subtitle={status}
        aria-label={`${actionName}: ${statBlock.name} stat block`}
        hasChevron
        onPress={() => openOverlay({ kind: 'form' })}
        accessory={
          <AppButton
            label="Revert"
            accessibilityLabel="Revert to your own form"
            isCompact
            onPress={() => executeCommand({ type: 'endEffect', effectId: actionId })}
            style={styles.button}
          />
        }
      />
      {featureNames !== '' && (
        <AppText variant="caption" color="goldText" style={styles.features}>
          {featureNames}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.xs },
  features: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
