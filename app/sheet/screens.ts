import { CustomItemScreen } from '@/app/sheet/custom-item-screen';
import { EditStoryScreen } from '@/app/sheet/edit-story-screen';
import { EquipmentScreen } from '@/app/sheet/equipment-screen';
import { ItemCatalogScreen } from '@/app/sheet/item-catalog-screen';
import { PrepareSpellsScreen } from '@/app/sheet/prepare-spells-screen';
import type { ScreenGetters } from '@/types/routes';
import type { SheetRoutes } from '@/types/routes/sheet';

export const sheetScreens: ScreenGetters<keyof SheetRoutes> = {
  PrepareSpells: () => PrepareSpellsScreen,
  Equipment: () => EquipmentScreen,
  ItemCatalog: () => ItemCatalogScreen,
  CustomItem: () => CustomItemScreen,
  EditStory: () => EditStoryScreen,
};
