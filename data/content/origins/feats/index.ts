import { epicBoonFeats } from '@/data/content/origins/feats/epic-boons';
import { fightingStyleFeats } from '@/data/content/origins/feats/fighting-styles';
import { generalFeats } from '@/data/content/origins/feats/general';
import { originFeats } from '@/data/content/origins/feats/origin';
import type { Feat } from '@/types/character-option';

export const feats: Feat[] = [...originFeats, ...generalFeats, ...fightingStyleFeats, ...epicBoonFeats];
