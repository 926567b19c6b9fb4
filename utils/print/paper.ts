import type { PageLayout } from '@/services/files/types';

export type PaperSize = 'a4' | 'letter';

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  a4: { width: 595, height: 842, margin: 30 },
  letter: { width: 612, height: 792, margin: 30 },
};

const LETTER_REGION_PATTERN = /-(US|CA|MX|PH|CL|CO|VE|PR)\b/;

/** `locale` is a BCP 47 tag, such as "en-US". */
export function getDefaultPaperSize(locale: string): PaperSize {
  return LETTER_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
}
