import type { Item } from '@/types/item';

export const items: Item[] = [];
