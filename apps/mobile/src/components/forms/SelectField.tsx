import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout';

import { Field } from './Field';
import { InputFrame } from './InputFrame';

interface SelectFieldProps {
  label: string;
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker instead of the keyboard. */
export function SelectField({
  label,
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
}: SelectFieldProps): ReactElement {
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <Field label={label}>
      <InputFrame>
        <Touchable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <Icon name={icon} size={18} color="textSecondary" />
          <Text
            color={valueText === null ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            color="textSecondary"
            size={20}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
});
