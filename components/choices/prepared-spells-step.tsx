import type { ReactElement } from 'react';

import { formatPreparedSpells } from '@/components/choices/choice-format';
import type { AppButtonProps } from '@/components/ui/app-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollColumn } from '@/components/ui/screen';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Sheet } from '@/types/sheet';

interface PreparedSpellsStepProps {
  sheet: Sheet;
  classId: string;
}

export function PreparedSpellsStep({ sheet, classId }: PreparedSpellsStepProps): ReactElement | null {
  const navigation = useAppNavigation();
  const index = useContentIndex();
  const casting = sheet.spellcasting.find((entry) => entry.classId === classId);
  if (!casting) return null;
  const { className, preparedSpellIds, preparedLimit } = casting;
  const action: AppButtonProps = {
    label: 'Prepare',
    accessibilityLabel: `Prepare ${className} spells`,
    onPress: () => navigation.navigate('PrepareSpells', { characterId: sheet.characterId, classId }),
  };
  return (
    <ScrollColumn>
      <EmptyState
        icon="book-open-variant"
        title={`${preparedSpellIds.length} of ${preparedLimit} prepared`}
        message={
          formatPreparedSpells(sheet, classId, index) ||
          `Choose the ${className} spells that you can cast with your slots.`
        }
        action={action}
      />
    </ScrollColumn>
  );
}
