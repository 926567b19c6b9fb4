import type { HomebrewKind } from '@/types/record';

export type HomebrewRoutes = {
  /** Edits `homebrewId`, or creates an entry: a copy of `templateId`, or a blank one for `classId`. */
  HomebrewEditor: { kind: HomebrewKind; homebrewId?: string; templateId?: string; classId?: string };
};
