import type { HomebrewKind } from '@/types/record';

export type FeatureNoun = 'feature' | 'trait' | 'option';

/** The pages of the editor's own stack, which share one form. */
export type HomebrewEditorRoutes = {
  HomebrewEntryForm: undefined;
  /** `path` is the form path of the feature, trait or option. */
  HomebrewFeatureForm: { path: string; noun: FeatureNoun };
};

export type HomebrewRootRoutes = {
  HomebrewDetail: { homebrewId: string };
  /** Edits `homebrewId`, or creates an entry: a copy of `templateId`, or a blank one for `classId`. */
  HomebrewEditor: { kind: HomebrewKind; homebrewId?: string; templateId?: string; classId?: string };
};

export type HomebrewRoutes = HomebrewRootRoutes & HomebrewEditorRoutes;
