import { z } from 'zod';

import { MAX_LENGTHS } from '@/rules/homebrew/limits';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Rejects text that is empty or only white space with `requiredMessage`. */
export function createRequiredTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, requiredMessage);
}

export const nameSchema = createRequiredTextSchema(MAX_LENGTHS.name, 'Enter a name.');
export const sentenceSchema = createTextSchema(MAX_LENGTHS.sentence);
export const markdownSchema = createTextSchema(MAX_LENGTHS.text);
export const rulesTextSchema = createRequiredTextSchema(MAX_LENGTHS.text, 'Write a line about what it does.');
