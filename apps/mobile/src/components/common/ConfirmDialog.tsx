import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <ModalOverlay label={title} onClose={onCancel}>
      <View style={styles.container}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {message}
            </Text>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
  },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
