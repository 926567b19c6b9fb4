import type { ReactElement } from 'react';

import { DeleteCharacterDialog } from '@/components/characters/delete-character-dialog';
import { RenameSheet } from '@/components/sheet/rename-sheet';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useSharing } from '@/hooks/backup/use-sharing';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import { showToast } from '@/store/overlays';
import { duplicateCharacter } from '@/store/sheet/character-edits';
import { pickPortrait, setPortrait } from '@/store/sheet/portraits';
import type { CharacterView } from '@/store/sheet/selectors';

export type SheetOverlay = 'menu' | 'rename' | 'portrait' | 'delete';

interface SheetOverlaysProps {
  view: CharacterView;
  overlay?: SheetOverlay;
  onChange: (overlay: SheetOverlay | undefined) => void;
  onDeleted?: () => void;
}

/** The Sheet's menu and what it opens. It stays mounted, so that a duplicate can finish after the Paywall. */
export function SheetOverlays({
  view: { character, isReadOnly },
  overlay,
  onChange,
  onDeleted,
}: SheetOverlaysProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const { shareCharacter } = useSharing();
  const canAddCharacter = useAppSelector((state) => selectAccess(state).canAddCharacter);
  const characterId = character.id;
  const close = (): void => onChange(undefined);

  function duplicate(): void {
    const copy = dispatch(duplicateCharacter(characterId));
    if (copy) dispatch(showToast(`Added ${copy.name} to your characters.`));
  }

  const editItems: MenuItem[] = [
    {
      title: 'Edit build',
      subtitle: 'Level down, or change an earlier choice',
      icon: 'tune-variant',
      onPress: () => navigation.navigate('EditBuild', { characterId }),
    },
    { title: 'Rename', icon: 'pencil-outline', onPress: () => onChange('rename') },
  ];
  const menuItems: MenuItem[] = [
    ...(isReadOnly ? [] : editItems),
    {
      title: 'Share',
      subtitle: 'A file that Castquill can import',
      icon: 'share-variant-outline',
      onPress: () => shareCharacter(characterId),
    },
    {
      title: 'Print',
      subtitle: 'A paper sheet or a PDF',
      icon: 'printer-outline',
      onPress: () => navigation.navigate('Print', { characterId }),
    },
    {
      title: 'Duplicate',
      icon: 'content-copy',
      onPress: canAddCharacter ? duplicate : () => openPaywall('characters', duplicate),
    },
    { title: 'Delete', icon: 'trash-can-outline', color: 'danger', onPress: () => onChange('delete') },
  ];
  const portraitItems: MenuItem[] = [
    { title: 'Choose a photo', icon: 'image-outline', onPress: () => void dispatch(pickPortrait(characterId)) },
    {
      title: 'Use the class emblem',
      icon: 'shield-star-outline',
      isDisabled: !character.portraitId,
      onPress: () => void dispatch(setPortrait(characterId, undefined)),
    },
  ];

  switch (overlay) {
    case 'menu':
      return <MenuSheet title={character.name} items={menuItems} onClose={close} />;
    case 'portrait':
      return <MenuSheet title="Portrait" items={portraitItems} onClose={close} />;
    case 'rename':
      return <RenameSheet character={character} onClose={close} />;
    case 'delete':
      return <DeleteCharacterDialog character={character} onDeleted={onDeleted} onClose={close} />;
    default:
      return null;
  }
}
