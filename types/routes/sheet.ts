export type StoryField = 'biography' | 'notes';

export type SheetRoutes = {
  PrepareSpells: { characterId: string; classId: string };
  Equipment: { characterId: string };
  ItemCatalog: { characterId: string };
  /** Edits or customizes the entry `inventoryId`, or creates an item. */
  CustomItem: { characterId: string; inventoryId?: string };
  EditStory: { characterId: string; field: StoryField };
};
