import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const trackStyle = isOn
    ? { backgroundColor: palette.gold, borderColor: palette.gold, alignItems: 'flex-end' as const }
    : { backgroundColor: palette.surfaceRaised, borderColor: palette.secondaryText };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: isOn ? palette.onGold : palette.secondaryText }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, borderRadius: RADIUS.pill, borderWidth: 1, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
