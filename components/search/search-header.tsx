import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

interface SearchHeaderProps extends ComponentProps<typeof SearchField> {
  title: string;
  /** Controls beside the title. */
  children: ReactNode;
}

/** A tab's title and its search field. A low window drops the title to leave room for results. */
export function SearchHeader({ title, children, ...searchProps }: SearchHeaderProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <View>
      {!isShort && (
        <ScreenHeader title={title} leading="none">
          {children}
        </ScreenHeader>
      )}
      <Row gap="xs" style={[styles.searchRow, isShort && styles.shortSearchRow]}>
        <Column isFlexible>
          <SearchField {...searchProps} />
        </Column>
        {isShort && children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  shortSearchRow: { paddingTop: SPACING.sm, paddingBottom: 0, paddingRight: SPACING.sm },
});
