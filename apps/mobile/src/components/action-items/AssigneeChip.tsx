import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Assignee } from '@/domain/assignees';
import { getAssigneeName } from '@/domain/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface AssigneeChipProps {
  assignee: Assignee;
  onEditName: () => void;
  onRemove: () => void;
}

export function AssigneeChip({ assignee, onEditName, onRemove }: AssigneeChipProps): ReactElement {
  const { colors } = useTheme();
  const { email, name } = assignee;
  return (
    <View style={[styles.chip, { borderColor: colors.border }]}>
      <Touchable
        aria-label={name ? `Change the name ${name} for ${email}` : `Add a name for ${email}`}
        onPress={onEditName}
        style={styles.person}
      >
        <Avatar name={getAssigneeName(assignee)} size={32} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {name ?? email}
          </Text>
          <Text variant="caption" color={name ? 'textSecondary' : 'primary'} numberOfLines={1}>
            {name ? email : 'Add a name'}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={`Remove ${email}`}
        color="textSecondary"
        size={18}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  person: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
  },
  texts: { flexShrink: 1 },
});
