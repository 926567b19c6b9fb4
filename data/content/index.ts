import { classes, subclasses } from '@/data/content/classes';
import { invocations } from '@/data/content/classes/invocations';
import { conditions } from '@/data/content/conditions';
import { creatures } from '@/data/content/creatures';
import { summons } from '@/data/content/creatures/summons';
import { items } from '@/data/content/equipment';
import { glossaryEntries } from '@/data/content/glossary';
import { backgrounds } from '@/data/content/origins/backgrounds';
import { feats } from '@/data/content/origins/feats';
import { languages } from '@/data/content/origins/languages';
import { species } from '@/data/content/origins/species';
import { spells } from '@/data/content/spells';
import type { Content } from '@/types/content';

export const officialContent: Content = {
  spells,
  glossaryEntries,
  classes,
  subclasses,
  species,
  backgrounds,
  feats,
  invocations,
  items,
  conditions,
  languages,
  creatures,
  summons,
};
