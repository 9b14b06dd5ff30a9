import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { radius, sizes, spacing } from '@/theme/metrics';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {CATEGORY_COLORS.map(({ name, value: color }) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isSelected && <Icon name="checkmark" size="lg" color="onCategory" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '20%', alignItems: 'center' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
