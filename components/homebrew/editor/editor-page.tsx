import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { PreviewAction } from '@/components/homebrew/editor/preview-action';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useLayout } from '@/hooks/use-layout';

interface EditorPageProps extends Pick<ComponentProps<typeof ScreenHeader>, 'title' | 'subtitle' | 'leading'> {
  footer: ReactNode;
  children: ReactNode;
}

/** A page of the editor. In a low window the footer scrolls with the form, to leave room above the keyboard. */
export function EditorPage({ footer, children, ...headerProps }: EditorPageProps): ReactElement {
  const { isShort } = useLayout();
  const header = (
    <ScreenHeader {...headerProps}>
      <PreviewAction />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={!isShort && footer}>
      {children}
      {isShort && footer}
    </Screen>
  );
}
