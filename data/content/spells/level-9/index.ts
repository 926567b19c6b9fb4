import { astralProjectionToPowerWordKill } from '@/data/content/spells/level-9/astral-projection-to-power-word-kill';
import { prismaticWallToWish } from '@/data/content/spells/level-9/prismatic-wall-to-wish';
import type { SpellEntry } from '@/types/spell';

export const level9Spells: SpellEntry[] = [...astralProjectionToPowerWordKill, ...prismaticWallToWish];
