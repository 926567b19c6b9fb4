import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '@/services/pager/types';

/** Keeps every page mounted and shows one, without swiping, because react-native-pager-view has no web build. */
export function StaticPager({ pageIndex, children }: PagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      {children.map((page, index) => (
        <View
          key={page.key}
          aria-hidden={index !== pageIndex}
          style={[StyleSheet.absoluteFill, { display: index === pageIndex ? 'flex' : 'none' }]}
        >
          {page}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
