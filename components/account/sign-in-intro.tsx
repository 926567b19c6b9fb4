import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/account/icon-tile';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';

interface SignInIntroProps {
  icon: IconName;
  title: string;
  text: string;
}

export function SignInIntro({ icon, title, text }: SignInIntroProps): ReactElement {
  const { isShort } = useLayout();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm" style={styles.intro}>
      {!isShort && !isLargeText && <IconTile icon={icon} size={56} />}
      <AppText variant="display" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.text}>
        {text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center' },
  text: { alignSelf: 'stretch' },
});
