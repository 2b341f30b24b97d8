import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/layout';

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  counter?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above, and its error or hint and its counter below. */
export function Field({ label, error, hint, counter, style, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  const messageColor = error ? 'danger' : 'textSecondary';
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="bodySmall" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          {message ? (
            <Text
              role={error ? 'alert' : undefined}
              variant="caption"
              color={messageColor}
              style={styles.message}
            >
              {message}
            </Text>
          ) : null}
          {counter ? (
            <Text variant="caption" color={messageColor}>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  message: { flex: 1 },
});
