import type { ComputedValue } from '@/types/sheet';
import { formatSigned } from '@/utils/format';

export function formatTotal({ format, total }: Pick<ComputedValue, 'format' | 'total'>): string {
  if (format === 'number') return String(total);
  return format === 'feet' ? `${total} ft.` : formatSigned(total);
}

/** Returns "A", "A and B" or "A, B and C". */
export function joinNames(names: string[], conjunction: 'and' | 'or' = 'and'): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} ${conjunction} ${names[names.length - 1]}`;
}
