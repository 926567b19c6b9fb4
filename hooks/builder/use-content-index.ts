import { useAppSelector } from '@/hooks/use-store';
import { type ContentIndex, getContentIndex } from '@/rules';
import { selectContent } from '@/store/content';

export function useContentIndex(): ContentIndex {
  return getContentIndex(useAppSelector(selectContent));
}
