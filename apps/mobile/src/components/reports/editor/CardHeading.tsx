import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';

export function CardHeading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View>
      <Text role="heading" variant="bodySmall" weight="semibold">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}
