import type { ReactElement } from 'react';

import { formatPreparedSpells } from '@/components/choices/choice-format';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScrollColumn } from '@/components/ui/screen';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import type { Sheet } from '@/types/sheet';

interface PreparedSpellsStepProps {
  sheet: Sheet;
  classId: string;
}

export function PreparedSpellsStep({ sheet, classId }: PreparedSpellsStepProps): ReactElement | null {
  const navigation = useAppNavigation();
  const index = useContentIndex();
  const { isShort } = useLayout();
  const casting = sheet.spellcasting.find((entry) => entry.classId === classId);
  if (!casting) return null;
  const { className, preparedSpellIds, preparedLimit } = casting;
  const props = {
    icon: 'book-open-variant' as const,
    title: `${preparedSpellIds.length} of ${preparedLimit} prepared`,
    message:
      formatPreparedSpells(sheet, classId, index) || 'Prepared spells are the ones that you can cast with your slots.',
    action: {
      label: `Prepare ${className} spells`,
      onPress: () => navigation.navigate('PrepareSpells', { characterId: sheet.characterId, classId }),
    },
  };
  return <ScrollColumn>{isShort ? <Notice {...props} /> : <EmptyState {...props} />}</ScrollColumn>;
}
