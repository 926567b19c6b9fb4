import type { ReactElement } from 'react';

import { findChoice, formatPreparedSpells, formatSelections, getItemIcon } from '@/components/choices/choice-format';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import type { ChoiceRun } from '@/hooks/builder/use-choice-run';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import type { OpenItem, Sheet } from '@/types/sheet';

interface ChoicesOverviewProps {
  characterName: string;
  sheet: Sheet;
  run: ChoiceRun;
}

/** What is still open, and what this visit has decided. */
export function ChoicesOverview({ characterName, sheet, run }: ChoicesOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const index = useContentIndex();
  const { isWide, isShort } = useLayout();
  const { openItems } = sheet;
  const { decidedItems, openItem, suggestPicks, undoSuggestion } = run;
  const canSuggest = openItems.some((item) => item.kind !== 'missingContent' || item.choiceId);

  function renderDecidedRow(item: OpenItem): ReactElement {
    const choice = findChoice(sheet, item.id);
    const names =
      item.kind === 'preparedSpells'
        ? formatPreparedSpells(sheet, item.classId, index)
        : choice && formatSelections(choice, index);
    return (
      <ListRow
        key={item.id}
        icon={getItemIcon(item, sheet)}
        title={names || 'None'}
        subtitle={choice ? `${item.title} · ${choice.sourceLabel}` : item.title}
        hasChevron
        onPress={() => openItem(item)}
      />
    );
  }

  const footer =
    openItems.length === 0 ? (
      <AppButton label="Done" onPress={() => navigation.goBack()} />
    ) : (
      <Grid columnCount={canSuggest && (isWide || isShort) ? 2 : 1} gap="sm">
        {canSuggest && (
          <AppButton label="Use suggested picks" icon="auto-fix" variant="outlined" onPress={suggestPicks} />
        )}
        <AppButton label="Choose one by one" onPress={() => openItem(openItems[0])} />
      </Grid>
    );
  return (
    <Screen header={<ScreenHeader title="Choices to make" subtitle={characterName} leading="close" />} footer={footer}>
      {undoSuggestion && (
        <Notice
          icon="auto-fix"
          tone="success"
          title="Picks made"
          message="Tap one to change it."
          action={{ label: 'Undo', onPress: undoSuggestion }}
        />
      )}
      {openItems.length > 0 && (
        <Section title="Still open" trailing={<AppText color="secondaryText">{openItems.length}</AppText>}>
          <RowGroup>
            {openItems.map((item) => (
              <ListRow
                key={item.id}
                icon={getItemIcon(item, sheet)}
                color={item.kind === 'missingContent' ? 'danger' : undefined}
                title={item.title}
                subtitle={item.detail}
                hasChevron
                onPress={() => openItem(item)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openItems.length === 0 && !undoSuggestion && (
        <EmptyState icon="check-bold" title="All choices made" message="Change any of them later in Edit build." />
      )}
      {decidedItems.length > 0 && (
        <Section title="Chosen">
          <RowGroup>{decidedItems.map(renderDecidedRow)}</RowGroup>
        </Section>
      )}
    </Screen>
  );
}
