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
    showToast({ message: 'Your email address is verified.', tone: 'success' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="mail-unread-outline" tone="warning" />
        <View style={styles.texts}>
          <Text role="heading" variant="subheading">
            Verify your email
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {isCodeSent
              ? `We sent a code to ${user.email}.`
              : `Confirm that ${user.email} is yours to see the action items assigned to you.`}
          </Text>
        </View>
      </View>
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
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
