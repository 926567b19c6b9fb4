import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const sensesAndLightEntries: GlossaryEntrySource[] = [
  {
    id: 'blindsight',
    title: 'Blindsight',
    text: 'Within its range, you see without needing your eyes. That works in [Darkness](rule:darkness), while you are [Blinded](rule:blinded), and on [Invisible](rule:invisible) things. Only Total [Cover](rule:cover) blocks it.',
  },
  {
    id: 'bright-light',
    title: 'Bright Light',
    text: 'Bright Light is ordinary light, in which most creatures see normally. Daylight counts even on a gloomy day, as does the area close to a torch, lantern or fire.',
    seeAlso: ['dim-light', 'darkness'],
  },
  {
    id: 'darkness',
    title: 'Darkness',
    text: 'Darkness makes an area [Heavily Obscured](rule:heavily-obscured). It covers unlit dungeons, the outdoors on most nights (even with a moon), and areas darkened by magic.',
    seeAlso: ['darkvision'],
  },
  {
    id: 'darkvision',
    title: 'Darkvision',
    text: `Within its range, you see one step better:

- [Dim Light](rule:dim-light) counts as [Bright Light](rule:bright-light).
- [Darkness](rule:darkness) counts as Dim Light, though you see only shades of gray there.`,
  },
  {
    id: 'dim-light',
    title: 'Dim Light',
    text: 'Dim Light, or shadow, makes an area [Lightly Obscured](rule:lightly-obscured). You find it between [Bright Light](rule:bright-light) and [Darkness](rule:darkness), at dawn and twilight, and sometimes under a full moon.',
  },
  {
    id: 'heavily-obscured',
    title: 'Heavily Obscured',
    text: 'You count as [Blinded](rule:blinded) when trying to see anything in a Heavily Obscured space, such as [Darkness](rule:darkness), heavy fog or dense foliage.',
  },
  {
    id: 'lightly-obscured',
    title: 'Lightly Obscured',
    text: 'Wisdom ([Perception](rule:perception)) checks to see anything in a Lightly Obscured space have [Disadvantage](rule:disadvantage). [Dim Light](rule:dim-light), patchy fog and moderate foliage are examples.',
  },
  {
    id: 'passive-perception',
    title: 'Passive Perception',
    text: `How aware you are without trying. The GM uses it to decide whether you notice something when you aren't making a check.

**10 + your Wisdom ([Perception](rule:perception)) check bonus**

Add 5 if those checks have [Advantage](rule:advantage), and subtract 5 if they have [Disadvantage](rule:disadvantage).

A level 1 character with Wisdom 15 and Perception proficiency scores 10 + 2 + 2 = 14, or 19 with Advantage.`,
  },
  {
    id: 'telepathy',
    title: 'Telepathy',
    text: `The magical ability to speak mind to mind with a creature within a set range.

- **Language:** you needn't share one, unless a rule says so. The other creature must understand some language, or be a telepath too.
- **Making contact:** the telepath starts and ends it at any time, with no action and no need to see the creature.
- **Replies:** a creature without telepathy can't open a conversation, but can answer for as long as the contact lasts.
- **Contact breaks** when the creature is out of range, or the telepath contacts a different one in range.
- **[Incapacitated](rule:incapacitated):** if either side is, contact breaks at once and can't be started.`,
  },
  {
    id: 'tremorsense',
    title: 'Tremorsense',
    text: `Within its range, you know exactly where creatures and moving objects are, if they touch the same surface (ground, wall or ceiling) or liquid as you.

It misses anything in the air, and it isn't sight.`,
  },
  {
    id: 'truesight',
    title: 'Truesight',
    text: `Within its range, you see:

- In [Darkness](rule:darkness), magical or not.
- [Invisible](rule:invisible) creatures and objects.
- Through visual [illusions](rule:illusions), which look transparent. Your saves against them succeed automatically.
- The true form of any magically transformed creature or object in view.
- Into the Ethereal Plane.`,
  },
];
