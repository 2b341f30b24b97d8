import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { countCharacters } from '@/domain/text';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { CONTROL_HEIGHT, spacing } from '@/theme/layout';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Field } from './Field';
import { InputFrame } from './InputFrame';

const COUNTER_THRESHOLD = 0.8;
const SINGLE_LINE_HEIGHT = CONTROL_HEIGHT - 2;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shows a counter near the limit. Longer text is kept, for the form to report. */
  characterLimit?: number;
  /** The height of a `multiline` field before it grows with its text. */
  minLineCount?: number;
  isPassword?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

function formatCounter(text: string, characterLimit: number): string | undefined {
  const characterCount = countCharacters(text);
  const isNearLimit = characterCount >= characterLimit * COUNTER_THRESHOLD;
  return isNearLimit ? `${characterCount}/${characterLimit}` : undefined;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  characterLimit,
  minLineCount = 1,
  isPassword = false,
  trailing,
  style,
  ref,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { ref: inputRef, autoFocus: isFocusedOnMount } = useAutoFocus(autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, [inputRef]);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const minHeight = SINGLE_LINE_HEIGHT + (minLineCount - 1) * typography.body.lineHeight;
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      counter={characterLimit ? formatCounter(inputProps.value ?? '', characterLimit) : undefined}
      style={style}
    >
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} size={18} color="textSecondary" style={styles.icon} />}
        <TextInput
          ref={inputRef}
          autoFocus={isFocusedOnMount}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isPasswordShown}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text, minHeight },
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            color="textSecondary"
            size={20}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md },
  // No lineHeight: with one, iOS draws a single-line input's text below its center.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multilineInput: {
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
