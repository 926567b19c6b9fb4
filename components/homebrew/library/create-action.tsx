import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { AppButton } from '@/components/ui/app-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { SPACING } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import { HOMEBREW_KINDS } from '@/rules/homebrew/kinds';

/** A button that asks which kind of entry to create. */
export function CreateAction(): ReactElement {
  const openEditor = useOpenEditor();
  const [isOpen, setIsOpen] = useState(false);
  const items = HOMEBREW_KINDS.map((kind) => {
    const { name, offer, icon } = KIND_LABELS[kind];
    return { title: name, subtitle: offer, icon, onPress: () => openEditor({ kind }) };
  });

  return (
    <>
      <AppButton
        label="New"
        accessibilityLabel="New homebrew"
        icon="plus"
        isCompact
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="New homebrew" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
});
