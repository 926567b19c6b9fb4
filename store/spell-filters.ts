import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@/store';
import { selectSpells } from '@/store/content';
import { selectFavoriteRefIds } from '@/store/favorites';
import { EMPTY_SPELL_FILTERS, type SpellFilters } from '@/utils/spell-filters';

const initialState = { filters: EMPTY_SPELL_FILTERS, isFavoritesOnly: false };

const spellFiltersSlice = createSlice({
  name: 'spellFilters',
  initialState,
  reducers: {
    setSpellFilters(state, action: PayloadAction<SpellFilters>) {
      state.filters = action.payload;
    },
    toggleFavoritesOnly(state) {
      state.isFavoritesOnly = !state.isFavoritesOnly;
    },
    clearSpellFilters: () => initialState,
  },
});

export const { setSpellFilters, toggleFavoritesOnly, clearSpellFilters } = spellFiltersSlice.actions;
export const spellFiltersReducer = spellFiltersSlice.reducer;

/** Reads the favorites only while their filter is on, so that toggling one does not otherwise re-render the list. */
export const selectBrowsedSpells = createSelector(
  [
    selectSpells,
    (state: RootState) => (state.spellFilters.isFavoritesOnly ? selectFavoriteRefIds(state, 'spell') : undefined),
  ],
  (spells, favoriteIds) => spells.filter((spell) => favoriteIds?.has(spell.id) ?? true),
);
