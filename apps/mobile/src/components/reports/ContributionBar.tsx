import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Contribution } from '@/domain/ideaGroups';
import { radii } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

/** Each participant's share of the ideas, in their color. */
export function ContributionBar({
  contributions,
}: {
  contributions: readonly Contribution[];
}): ReactElement {
  const { colors } = useTheme();
  const segments = contributions.filter(({ ideaCount }) => ideaCount > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, segments.length === 0 && { backgroundColor: colors.muted }]}
    >
      {segments.map(({ participant, ideaCount }) => (
        <View
          key={participant.id}
          style={[styles.segment, { flex: ideaCount, backgroundColor: participant.color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: radii.pill },
  segment: { minWidth: 3, borderRadius: radii.pill },
});
