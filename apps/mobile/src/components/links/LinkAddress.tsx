import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useDeviceServices } from '@/device/DeviceServices';
import { useToast } from '@/hooks/useToast';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface LinkAddressProps {
  url: string;
  title: string;
}

export function LinkAddress({ url, title }: LinkAddressProps): ReactElement {
  const { colors } = useTheme();
  const { shareLink } = useDeviceServices();
  const showToast = useToast();

  function showFailure(): void {
    showToast({ message: 'That didn’t work. Hold the address to copy it.', tone: 'error' });
  }

  async function copyUrl(): Promise<void> {
    await setStringAsync(url);
    showToast({ message: 'Link copied', tone: 'success' });
  }

  return (
    <>
      <View style={[styles.address, { backgroundColor: colors.muted }]}>
        <Text variant="caption" color="textSecondary" align="center" selectable>
          {url}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          onPress={() => void copyUrl().catch(showFailure)}
          style={styles.button}
        />
        <Button
          label="Send link"
          icon="share-outline"
          onPress={() => void shareLink({ url, title }).catch(showFailure)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  address: { padding: spacing.md, borderRadius: radii.control },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
