import type { ReactElement } from 'react';

import { BENEFIT_LABELS, type BenefitGroup } from '@/components/homebrew/benefits/benefit-menu';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { BenefitTemplateId } from '@/rules/homebrew/benefit-templates';

interface AddBenefitSheetProps {
  groups: BenefitGroup[];
  onPick: (templateId: BenefitTemplateId) => void;
  onClose: () => void;
}

export function AddBenefitSheet({ groups, onPick, onClose }: AddBenefitSheetProps): ReactElement {
  return (
    <ModalSheet title="Add a benefit" onClose={onClose}>
      {groups.map(({ title, templateIds }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {templateIds.map((templateId) => (
              <ListRow key={templateId} {...BENEFIT_LABELS[templateId]} onPress={() => onPick(templateId)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ModalSheet>
  );
}
