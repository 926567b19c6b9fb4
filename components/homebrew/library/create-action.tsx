import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { FilledAction } from '@/components/characters/filled-action';
import { Icon } from '@/components/ui/icon';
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
      <FilledAction label="New homebrew" onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="plus" size={26} color="onGold" />
      </FilledAction>
      {isOpen && <MenuSheet title="New homebrew" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
});
