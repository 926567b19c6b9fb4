import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  /** Called when the user swipes to another page. */
  onPageChange: (pageIndex: number) => void;
  /** One keyed element for each page. */
  children: ReactElement[];
}

export type PagerComponent = ComponentType<PagerProps>;
