import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextLink } from '@/components/account/text-link';
import { Row } from '@/components/ui/stack';
import { useOpenLink } from '@/hooks/account/use-open-link';
import { useServices } from '@/hooks/use-services';

interface LegalLinksProps {
  /** Links that come first in the same row. */
  children?: ReactNode;
}

export function LegalLinks({ children }: LegalLinksProps): ReactElement {
  const { api } = useServices();
  const openLink = useOpenLink();
  return (
    <Row isWrapping style={styles.row}>
      {children}
      <TextLink label="Terms" onPress={() => openLink(api.getPageUrl('terms'))} />
      <TextLink label="Privacy" onPress={() => openLink(api.getPageUrl('privacy'))} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0 },
});
