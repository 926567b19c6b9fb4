import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import type { Preparation } from '@/hooks/sheet/use-preparation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ClassSpellcasting } from '@/types/sheet';
import { formatCount } from '@/utils/format';

/** The window height, divided by the font scale, below which the list would show a single row above the hint. */
const MIN_HEIGHT_FOR_HINT = 300;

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
  const { height, fontScale } = useWindowDimensions();
  const isCramped = height / fontScale < MIN_HEIGHT_FOR_HINT;
  // The cost of copying stays, because no other text gives it.
  const message = refusalReason ?? (isCramped && mode !== 'copy' ? undefined : hint);
  useAnnouncement(refusalReason);
  return (
    <Row gap="md">
      <Column isFlexible aria-live="polite">
        <AppText variant="strong" color={refusalReason ? 'danger' : 'text'} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant="caption"
            color={refusalReason ? 'danger' : 'secondaryText'}
            role={refusalReason ? 'alert' : undefined}
            maxFontSizeMultiplier={1.2}
          >
            {message}
          </AppText>
        )}
      </Column>
      <AppButton label="Done" isCompact={isCramped} onPress={() => navigation.goBack()} />
    </Row>
  );
}
