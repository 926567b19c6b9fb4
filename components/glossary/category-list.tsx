import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { ScrollColumn } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { GLOSSARY_CATEGORIES } from '@/data/content/glossary/categories';
import { listCategoryEntries } from '@/hooks/use-glossary';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';
import { formatCount } from '@/utils/format';

interface CategoryListProps {
  selectedCategory?: string;
  onSelect: (category: string) => void;
}

export function CategoryList({ selectedCategory, onSelect }: CategoryListProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <ScrollColumn>
      <Column gap="sm">
        {GLOSSARY_CATEGORIES.map(({ name, icon }) => {
          const titles = listCategoryEntries(name).map((entry) => entry.title);
          return (
            <Card
              key={name}
              aria-label={`${name}, ${formatCount(titles.length, 'rule')}`}
              isHighlighted={name === selectedCategory}
              onPress={() => onSelect(name)}
            >
              <Row gap="md">
                {!isLargeText && (
                  <View style={[styles.iconTile, { backgroundColor: palette.goldTint }]}>
                    <Icon name={icon as IconName} size={24} />
                  </View>
                )}
                <Column isFlexible>
                  <AppText variant="strong">{name}</AppText>
                  <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                    {titles.join(', ')}
                  </AppText>
                </Column>
                <AppText variant="caption" color="secondaryText">
                  {titles.length}
                </AppText>
                <Icon name="chevron-right" color="secondaryText" />
              </Row>
            </Card>
          );
        })}
      </Column>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  iconTile: { width: 44, height: 44, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
