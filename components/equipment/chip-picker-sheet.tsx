import type { ReactElement } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';

interface ChipPickerSheetProps<Value> {
  title: string;
  groups: { title: string; options: { label: string; value: Value; isSelected?: boolean }[] }[];
  onPick: (value: Value) => void;
  onClose: () => void;
}

/** Picks one value from groups of chips, and closes. */
export function ChipPickerSheet<Value>({ title, groups, onPick, onClose }: ChipPickerSheetProps<Value>): ReactElement {
  function pickAndClose(value: Value): void {
    onClose();
    onPick(value);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      {groups.map((group) => (
        <Section key={group.title} title={group.title}>
          <Row isWrapping>
            {group.options.map(({ label, value, isSelected }) => (
              <AppChip key={label} label={label} isSelected={isSelected} onPress={() => pickAndClose(value)} />
            ))}
          </Row>
        </Section>
      ))}
    </ModalSheet>
  );
}
