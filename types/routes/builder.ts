export type OptionKind = 'class' | 'subclass' | 'species' | 'background' | 'feat' | 'invocation';

export type BuilderRoutes = {
  Builder: { characterId: string };
  /** The guided run through "Choices to make", or one choice to change. */
  Choices: { characterId: string; choiceId?: string };
  LevelUp: { characterId: string };
  /** Level down, change an earlier decision, table rules. */
  EditBuild: { characterId: string };
  OptionDetail: { kind: OptionKind; optionId: string };
};
