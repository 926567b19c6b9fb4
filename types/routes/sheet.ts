export type SheetRoutes = {
  PrepareSpells: { characterId: string; classId: string };
  Equipment: { characterId: string };
};
