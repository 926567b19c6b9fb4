import type { ReactElement } from 'react';

import { RuleCardList } from '@/components/glossary/rule-card-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { listCategoryEntries } from '@/hooks/use-glossary';
import type { ScreenProps } from '@/types/routes';
import { formatCount } from '@/utils/format';

export function GlossaryCategoryScreen({ route }: ScreenProps<'GlossaryCategory'>): ReactElement {
  const { category } = route.params;
  const entries = listCategoryEntries(category);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={category} subtitle={formatCount(entries.length, 'rule')} />}
    >
      <RuleCardList entries={entries} hidesCategory />
    </Screen>
  );
}
