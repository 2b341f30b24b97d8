import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/layout';
import type { User } from '@/types/api';

import { DisplayNameSheet } from './DisplayNameSheet';

export function IdentityCard({ user }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} color={user.defaultColor} size={48} />
      <View style={styles.texts}>
        <Text variant="subheading">{user.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {user.email}
        </Text>
        {user.emailVerifiedAt !== null && (
          <Badge label="Verified" tone="success" icon="checkmark" style={styles.badge} />
        )}
      </View>
      <IconButton icon="create-outline" label="Edit name" onPress={() => setIsEditing(true)} />
      <DisplayNameSheet
        displayName={user.displayName}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
