import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FULL_PALETTE, getContrastColor, getSelectablePalette, isSameColor } from '@/domain/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';

import { Field } from './Field';

const COLUMN_COUNT = 6;

interface ColorPickerProps {
  label: string;
  value: string;
  onChange: (hex: string) => void;
  /** Colors that belong to other participants. */
  usedColors?: string[];
}

export function ColorPicker({
  label,
  value,
  onChange,
  usedColors = [],
}: ColorPickerProps): ReactElement {
  const selectablePalette = getSelectablePalette([...usedColors, value]);
  const isValueSelectable = selectablePalette.some(({ hex }) => isSameColor(hex, value));
  const palette = isValueSelectable ? selectablePalette : FULL_PALETTE;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {palette.map(({ name, hex }) => {
          const isSelected = isSameColor(hex, value);
          const isUsed = usedColors.some((usedColor) => isSameColor(hex, usedColor));
          return (
            <Touchable
              key={hex}
              role="radio"
              aria-label={isUsed ? `${name}, taken` : name}
              aria-checked={isSelected}
              disabled={isUsed}
              onPress={() => onChange(hex)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: hex }]}>
                <View style={[styles.swatch, { backgroundColor: hex }, isUsed && styles.used]}>
                  {isSelected && <Icon name="checkmark" tint={getContrastColor(hex)} />}
                  {isUsed && <Icon name="close" tint={getContrastColor(hex)} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // Rounded down, so that rounding to pixels cannot wrap a row's last cell.
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  used: { opacity: 0.3 },
});
