import { acidSplashToPoisonSpray } from '@/data/content/spells/level-0/acid-splash-to-poison-spray';
import { prestidigitationToViciousMockery } from '@/data/content/spells/level-0/prestidigitation-to-vicious-mockery';
import type { SpellEntry } from '@/types/spell';

export const level0Spells: SpellEntry[] = [...acidSplashToPoisonSpray, ...prestidigitationToViciousMockery];
