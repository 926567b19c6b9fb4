import type { CreatureAction, CreatureTrait } from '@/types/creature';
import type { Markdown } from '@/types/game';

type SizeName = 'Small' | 'Medium' | 'Large';

export const AGILE: CreatureTrait = {
  name: 'Agile',
  text: "Leaving an enemy's reach never draws [Opportunity Attacks](rule:opportunity-attacks).",
};

export const AMPHIBIOUS: CreatureTrait = { name: 'Amphibious', text: 'Breathes in water as well as in air.' };

export const FLYBY: CreatureTrait = {
  name: 'Flyby',
  text: "Flying away from an enemy's reach never draws [Opportunity Attacks](rule:opportunity-attacks).",
};

export const MAGIC_RESISTANCE: CreatureTrait = {
  name: 'Magic Resistance',
  text: 'Saves against spells and any other magic with [Advantage](rule:advantage).',
};

export const PACK_TACTICS: CreatureTrait = {
  name: 'Pack Tactics',
  text: 'Attacks with [Advantage](rule:advantage) when the target has one of its allies within 5 feet, unless that ally is [Incapacitated](rule:incapacitated).',
};

export const SPIDER_CLIMB: CreatureTrait = {
  name: 'Spider Climb',
  text: 'No climb calls for a check, not even across a ceiling.',
};

export const WATER_BREATHING: CreatureTrait = { name: 'Water Breathing', text: 'Breathes water, and not air.' };

export const WEB_WALKER: CreatureTrait = {
  name: 'Web Walker',
  text: 'Webs never hinder its movement. While touching a web, it knows where every other creature touching that web is.',
};

export const INVISIBILITY: CreatureAction = {
  name: 'Invisibility',
  text: 'Casts [Invisibility](spell:invisibility) on itself with Charisma and no components.',
};

export const NIMBLE_ESCAPE: CreatureAction = {
  name: 'Nimble Escape',
  actionType: 'bonus',
  text: '[Disengage](rule:disengage) or [Hide](rule:hide).',
};

export function createStandingLeap(longJumpFeet: number, highJumpFeet: number): CreatureTrait {
  return {
    name: 'Standing Leap',
    text: `Needs no run-up for a [Long Jump](rule:long-jump) of ${longJumpFeet} feet or a [High Jump](rule:high-jump) of ${highJumpFeet} feet, which are its limits.`,
  };
}

export function createInkCloud(trigger: string, cubeFeet: number): CreatureAction {
  return {
    name: 'Ink Cloud',
    actionType: 'reaction',
    limit: '1/Day',
    text: `${trigger}, it inks a ${cubeFeet}-foot [Cube](rule:cube) centered on itself and can move its Swim Speed. The ink leaves the Cube [Heavily Obscured](rule:heavily-obscured) for 1 minute, unless something like a strong current clears it sooner.`,
  };
}

export function createShapeShift(forms: string): CreatureAction {
  return {
    name: 'Shape-Shift',
    text: `Takes the look of ${forms}, or its own again. Only its speeds change, and its gear stays as it is.`,
  };
}

export function describeKnockdown(maxSize: SizeName): Markdown {
  return `A hit knocks a ${maxSize} or smaller creature [Prone](rule:prone).`;
}

export function describeCharge(maxSize: SizeName): Markdown {
  return `**Charge:** right after moving at least 20 feet straight at a ${maxSize} or smaller creature, a hit adds the charge damage and knocks it [Prone](rule:prone).`;
}

export function describeGrapple(escapeDc: number): Markdown {
  return `A hit leaves a Medium or smaller creature [Grappled](rule:grappled) (escape DC ${escapeDc}).`;
}

export function describeSwallow(maxSize: SizeName, digestion: Markdown): Markdown {
  return `Gulps down a ${maxSize} or smaller target that it has [Grappled](rule:grappled), which ends the grapple. Bite is unavailable while the target is inside.

- **Inside:** the target is [Blinded](rule:blinded) and [Restrained](rule:restrained), with Total [Cover](rule:cover) from everything outside.
- **Acid:** ${digestion}
- **If the swallower dies:** the target stops being Restrained, and 5 feet of movement gets it out, [Prone](rule:prone).`;
}
