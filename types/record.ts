import type { Background, Feat, Species, Subclass } from '@/types/character-option';
import type { Character } from '@/types/character';
import type { PlayState } from '@/types/play-state';
import type { Spell } from '@/types/spell';

/** The fields of everything that the user creates. A deleted record stays as a tombstone, so that sync can send it. */
export interface UserRecord {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

export type FavoriteKind = 'spell' | 'glossary';

/** Its id is `<kind>:<refId>`. */
export interface Favorite extends UserRecord {
  kind: FavoriteKind;
  refId: string;
  createdAt: string;
}

export interface HomebrewEntries {
  spell: Spell;
  subclass: Subclass;
  background: Background;
  feat: Feat;
  species: Species;
}

export type HomebrewKind = keyof HomebrewEntries;

/** Its id is also the id of `entry`. */
export type HomebrewRecord = {
  [Kind in HomebrewKind]: UserRecord & { kind: Kind; entry: HomebrewEntries[Kind] };
}[HomebrewKind];

export interface RecordsByKind {
  character: Character;
  playState: PlayState;
  favorite: Favorite;
  homebrew: HomebrewRecord;
}

export type RecordKind = keyof RecordsByKind;

/** A record with its kind, for code that handles every kind alike. */
export type TaggedRecord = { [Kind in RecordKind]: { kind: Kind; record: RecordsByKind[Kind] } }[RecordKind];
