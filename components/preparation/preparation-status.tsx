import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import type { Preparation } from '@/hooks/sheet/use-preparation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ClassSpellcasting } from '@/types/sheet';
import { formatCount } from '@/utils/format';

interface PreparationStatusProps {
  casting: ClassSpellcasting;
  preparation: Preparation;
}

function describePreparedCount({
  preparedSpellIds,
  preparedLimit,
  maxSpellLevel,
}: ClassSpellcasting): [string, string] {
  const openCount = preparedLimit - preparedSpellIds.length;
  return [
    `${preparedSpellIds.length} of ${preparedLimit} prepared`,
    openCount > 0 ? `Pick ${openCount} more, up to level ${maxSpellLevel}.` : 'To swap a spell, unprepare one first.',
  ];
}

function describeSpellbook({ spellbookSpellIds = [] }: ClassSpellcasting): [string, string] {
  return [
    `${formatCount(spellbookSpellIds.length, 'spell')} in your book`,
    'Copying takes 2 hours and 50 GP per spell level.',
  ];
}

/** The count against the limit, with the reason for a refused toggle, and Done. */
export function PreparationStatus({
  casting,
  preparation: { mode, refusalReason },
}: PreparationStatusProps): ReactElement {
  const navigation = useAppNavigation();
  const [title, hint] = mode === 'copy' ? describeSpellbook(casting) : describePreparedCount(casting);
  useAnnouncement(refusalReason);
  return (
    <Row gap="md">
      <Column isFlexible aria-live="polite">
        <AppText variant="strong" color={refusalReason ? 'danger' : 'text'} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={refusalReason ? 'danger' : 'secondaryText'}
          role={refusalReason ? 'alert' : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {refusalReason ?? hint}
        </AppText>
      </Column>
      <AppButton label="Done" onPress={() => navigation.goBack()} />
    </Row>
  );
}
