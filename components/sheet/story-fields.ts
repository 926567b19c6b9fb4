import type { StoryField } from '@/types/routes/sheet';

export const STORY_FIELDS: Record<StoryField, { title: string; prompt: string }> = {
  biography: { title: 'Biography', prompt: 'Looks, personality, where they come from and what drives them.' },
  notes: { title: 'Notes', prompt: 'Clues, names, debts and anything else to remember for next session.' },
};
