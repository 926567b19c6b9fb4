import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface OverlaysState {
  /** The glossary entries opened from links, oldest first. The last one is on screen. */
  ruleIds: string[];
  /** Dice tapped in rules text, such as `8d6` or `1d4 + 1`. */
  diceExpression?: string;
  toastMessage?: string;
  /** How many sheets and dialogs are open. */
  modalCount: number;
}

const initialState: OverlaysState = { ruleIds: [], modalCount: 0 };

const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    openRule(state, action: PayloadAction<string>) {
      if (state.ruleIds.at(-1) !== action.payload) state.ruleIds.push(action.payload);
    },
    returnToPreviousRule(state) {
      state.ruleIds.pop();
    },
    closeRules(state) {
      state.ruleIds = [];
    },
    openDiceRoll(state, action: PayloadAction<string>) {
      state.diceExpression = action.payload;
    },
    closeDiceRoll(state) {
      state.diceExpression = undefined;
    },
    changeModalCount(state, action: PayloadAction<1 | -1>) {
      state.modalCount += action.payload;
    },
    showToast(state, action: PayloadAction<string>) {
      state.toastMessage = action.payload;
    },
    hideToast(state) {
      state.toastMessage = undefined;
    },
  },
});

export const {
  openRule,
  returnToPreviousRule,
  closeRules,
  openDiceRoll,
  closeDiceRoll,
  changeModalCount,
  showToast,
  hideToast,
} = overlaysSlice.actions;
export const overlaysReducer = overlaysSlice.reducer;
