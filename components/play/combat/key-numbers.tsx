import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import { ValueTile } from '@/components/breakdown/value-tile';
import { Grid } from '@/components/ui/grid';
import { SPEED_KINDS } from '@/constants/game';
import { useOpenBreakdown } from '@/hooks/play/use-open-overlay';
import type { Sheet } from '@/types/sheet';

const MIN_TILE_COUNT = 5;
const MAX_TILES_PER_ROW = 5;

type Tile = [valueKey: string, label: string];

function listCastingTiles({ spellcasting }: Sheet): Tile[] {
  if (spellcasting.length !== 1) {
    return spellcasting.map(({ classId, className }) => [`save.dc.${classId}`, `${className.slice(0, 3)} DC`]);
  }
  const [{ classId }] = spellcasting;
  return [
    [`save.dc.${classId}`, 'Spell DC'],
    [`spell.attack.${classId}`, 'Spell hit'],
  ];
}

/** A Fly Speed always shows. The others show in a Beast form, which is often taken for them. */
function listSpecialSpeedTiles({ computedValues, form }: Sheet): Tile[] {
  const kinds = form ? SPEED_KINDS.filter((kind) => kind !== 'walk') : ['fly'];
  return kinds
    .filter((kind) => computedValues[`speed.${kind}`].total > 0)
    .map((kind) => [`speed.${kind}`, capitalize(kind)]);
}

function listTiles(sheet: Sheet): Tile[] {
  const tiles: Tile[] = [
    ['ac', 'Armor'],
    ['initiative', 'Init'],
    ['speed.walk', 'Speed'],
    ...listSpecialSpeedTiles(sheet),
    ...listCastingTiles(sheet),
  ];
  const fillerTiles: Tile[] = [
    ['passive.perception', 'Passive'],
    ['proficiency', 'Prof'],
  ];
  return [...tiles, ...fillerTiles].slice(0, Math.max(tiles.length, MIN_TILE_COUNT));
}

/** The numbers that a game master asks for in a fight. */
export function KeyNumbers({ sheet }: { sheet: Sheet }): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const tiles = listTiles(sheet);
  const rowCount = Math.ceil(tiles.length / MAX_TILES_PER_ROW);
  return (
    <Grid columnCount={Math.ceil(tiles.length / rowCount)} gap="sm">
      {tiles.map(([valueKey, label]) => (
        <ValueTile key={valueKey} sheet={sheet} onOpenValue={openBreakdown} valueKey={valueKey} label={label} />
      ))}
    </Grid>
  );
}
