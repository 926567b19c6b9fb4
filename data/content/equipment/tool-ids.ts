import { artisanTools } from '@/data/content/equipment/artisan-tools';
import { gamingSets, instruments, otherTools } from '@/data/content/equipment/other-tools';

export const ARTISAN_TOOL_IDS = artisanTools.map((tool) => tool.id);
export const INSTRUMENT_IDS = instruments.map((tool) => tool.id);
export const GAMING_SET_IDS = gamingSets.map((tool) => tool.id);
export const TOOL_IDS = [
  ...ARTISAN_TOOL_IDS,
  ...otherTools.map((tool) => tool.id),
  ...GAMING_SET_IDS,
  ...INSTRUMENT_IDS,
];
