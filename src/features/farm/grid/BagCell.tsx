import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common';
import type { GridBag } from '@/domain/bagGrid';
import { useTheme } from '@/hooks/useTheme';
import type { Colors } from '@/theme/colors';

import type { CellAppearance } from './gridColoring';

interface BagCellProps {
  bag: GridBag;
  label: string;
  /** Undefined for an empty bag. */
  appearance: CellAppearance | undefined;
  hasCareMark: boolean;
  isSelected: boolean;
  width: number;
  onToggle: (bags: GridBag[]) => void;
  onExtend: (bag: GridBag) => void;
}

// Hundreds of cells are mounted at once, and static styles cost less than class names.
const styles = StyleSheet.create({
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  empty: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.7 },
  careMark: { position: 'absolute', top: 0, right: 0, borderRadius: 9 },
});

function getSurface(
  colors: Colors,
  { isSelected, appearance }: BagCellProps,
): { icon: IconName; color: string; backgroundColor: string } {
  if (isSelected)
    return { icon: 'check', color: colors.onPrimary, backgroundColor: colors.primary };
  return appearance ?? { icon: 'plus', color: colors.muted, backgroundColor: colors.background };
}

export const BagCell = memo(function BagCell(props: BagCellProps): ReactNode {
  const { bag, label, appearance, hasCareMark, isSelected, width, onToggle, onExtend } = props;
  const { colors } = useTheme();
  const { icon, color, backgroundColor } = getSurface(colors, props);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onToggle([bag])}
      onLongPress={() => onExtend(bag)}
      className="p-1 active:opacity-60"
      style={{ width }}
    >
      <View
        style={[
          styles.surface,
          !appearance && !isSelected && styles.empty,
          { backgroundColor, borderColor: color },
        ]}
      >
        <MaterialCommunityIcons aria-hidden name={icon} size={20} color={color} />
      </View>
      {hasCareMark && (
        <View style={[styles.careMark, { backgroundColor: colors.background }]}>
          <Icon name="alert-circle" size={18} color="error" />
        </View>
      )}
    </Pressable>
  );
});
