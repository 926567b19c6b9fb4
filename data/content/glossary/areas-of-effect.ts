import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const areasOfEffectEntries: GlossaryEntrySource[] = [
  {
    id: 'area-of-effect',
    title: 'Area of Effect',
    text: `The space that a spell or feature covers, usually a [Cone](rule:cone), [Cube](rule:cube), [Cylinder](rule:cylinder), [Emanation](rule:emanation), [Line](rule:line) or [Sphere](rule:sphere). It spreads from a point of origin, placed as its shape describes.

- **Blocked spots.** A spot is left out if every straight line to it from the origin is blocked by something that gives Total [Cover](rule:cover).
- **Aiming blind.** If you put the origin at a point you can't see, and an obstruction such as a wall is in the way, the origin appears on your side of it.`,
  },
  {
    id: 'cone',
    title: 'Cone',
    text: `A Cone fans out in straight lines from its point of origin, in the direction its creator picks.

- **Length:** given by the effect.
- **Width:** always equal to the distance from the origin, so 15 feet wide at 15 feet out.
- **Origin:** outside the [area of effect](rule:area-of-effect), unless the creator includes it.`,
  },
  {
    id: 'cube',
    title: 'Cube',
    text: `A Cube spreads in straight lines from a point of origin anywhere on one of its faces.

- **Size:** the effect gives the length of a side.
- **Origin:** outside the [area of effect](rule:area-of-effect), unless the creator includes it.`,
  },
  {
    id: 'cylinder',
    title: 'Cylinder',
    text: `A Cylinder spreads in straight lines from a point of origin in the middle of its top or bottom circle.

- **Size:** the effect gives the radius and the height.
- **Origin:** inside the [area of effect](rule:area-of-effect).`,
  },
  {
    id: 'emanation',
    title: 'Emanation',
    text: `An Emanation spreads in straight lines, in every direction, from a creature or object.

- **Size:** the effect gives how far it reaches.
- **Movement:** it travels with its origin, unless the effect is instantaneous or stationary.
- **Origin:** that creature or object is outside the [area of effect](rule:area-of-effect), unless the creator includes it.`,
  },
  {
    id: 'line',
    title: 'Line',
    text: `A Line runs straight out from its point of origin.

- **Size:** the effect gives the length and the width.
- **Origin:** outside the [area of effect](rule:area-of-effect), unless the creator includes it.`,
  },
  {
    id: 'sphere',
    title: 'Sphere',
    text: `A Sphere spreads in straight lines, in every direction, from its point of origin.

- **Size:** the effect gives the radius.
- **Origin:** inside the [area of effect](rule:area-of-effect).`,
  },
];
