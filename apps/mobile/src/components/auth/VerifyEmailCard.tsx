import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/selectors/entities';
import { confirmEmailVerification, requestEmailVerification } from '@/store/thunks/account';
import { spacing } from '@/theme/layout';

import { CodeForm } from './CodeForm';
import { SendCodeButton } from './SendCodeButton';

/** Renders nothing once the address is verified. It holds a field: put it in a ScreenScrollView. */
export function VerifyEmailCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectCurrentUser);
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (user === null || user.emailVerifiedAt !== null) return null;

  const requestCode = (): Promise<unknown> => dispatch(requestEmailVerification());

  async function submitCode(code: string): Promise<void> {
    await dispatch(confirmEmailVerification({ code }));
    showToast({ message: 'Email verified', tone: 'success' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="mail-unread-outline" tone="warning" size={36} />
        <Text role="heading" variant="subheading" style={styles.title}>
          Verify your email
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {isCodeSent
          ? `We sent a code to ${user.email}.`
          : 'Confirm your address with an emailed code to see the action items assigned to you.'}
      </Text>
      {isCodeSent ? (
        <CodeForm submitLabel="Verify" submitCode={submitCode} requestCode={requestCode} />
      ) : (
        <SendCodeButton
          variant="secondary"
          label="Send code"
          requestCode={requestCode}
          onSent={() => setIsCodeSent(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
