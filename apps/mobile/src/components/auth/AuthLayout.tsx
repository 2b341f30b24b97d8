import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/layout';

const SHORT_SCREEN_HEIGHT = 700;

interface AuthLayoutProps {
  /** Leads to the other of Sign in and Sign up. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ alternative, children }: AuthLayoutProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={isShortScreen ? 48 : 72} />
          <Text role="heading" variant="title" style={styles.name}>
            Teian
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            Every idea heard. Every action done.
          </Text>
        </View>
        {children}
        <View style={styles.alternative}>
          <Text variant="bodySmall" color="textSecondary">
            {alternative.question}
          </Text>
          <Button variant="text" label={alternative.label} onPress={alternative.onPress} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 460, alignSelf: 'center', justifyContent: 'center' },
  brand: { alignItems: 'center', marginBottom: spacing.md },
  name: { marginTop: spacing.md },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
