export type OptionKind = 'class' | 'subclass' | 'species' | 'background' | 'feat' | 'invocation';

export interface OptionReference {
  kind: OptionKind;
  optionId: string;
}

export interface PickStatus {
  isPicked: boolean;
  unavailableReason?: string;
}

/** An earlier decision that is not a choice of a feature. */
export type DecisionTarget = { kind: 'species' | 'background' | 'scores' } | { kind: 'level'; levelIndex: number };

/** Option detail sets `pickedOption` on the route that opened it. */
export interface PickerParams {
  characterId: string;
  pickedOption?: OptionReference;
}

export type BuilderRoutes = {
  /** A `characterId` without a record starts a new draft. */
  Builder: PickerParams;
  /** The guided run through "Choices to make", or one choice to change. */
  Choices: PickerParams & { choiceId?: string };
  LevelUp: PickerParams;
  /** Level down, change an earlier decision, table rules. */
  EditBuild: { characterId: string };
  ChangeDecision: PickerParams & { target: DecisionTarget };
  /** Without `picker` the page is for reading only. */
  OptionDetail: OptionReference & { picker?: PickStatus & { routeKey: string } };
};
