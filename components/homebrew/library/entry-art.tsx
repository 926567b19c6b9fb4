import type { ReactElement } from 'react';
import type { StyleProp, ImageStyle } from 'react-native';

import { SpellArt } from '@/components/spells/spell-art';
import { Emblem } from '@/components/ui/emblem';
import type { TaggedEntry } from '@/rules/homebrew/kinds';

interface EntryArtProps {
  taggedEntry: TaggedEntry;
  style: StyleProp<ImageStyle>;
}

export function EntryArt({ taggedEntry: { kind, entry }, style }: EntryArtProps): ReactElement {
  if (kind === 'spell') return <SpellArt imageKey={entry.imageKey} style={style} />;
  return <Emblem id={kind === 'subclass' ? entry.classId : kind} style={style} />;
}
