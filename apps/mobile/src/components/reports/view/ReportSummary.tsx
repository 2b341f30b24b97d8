import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { formatActionItemProgress } from '@/domain/actionItemProgress';
import { getColorName } from '@/domain/colors';
import { formatCalendarDate } from '@/domain/dates';
import { getContributions, type Contribution } from '@/domain/ideaGroups';
import { formatCount } from '@/domain/text';
import { spacing } from '@/theme/layout';
import type { ActionItem, Report } from '@/types/api';

import { ContributionBar } from '../ContributionBar';
import { ReportStatusBadge } from '../ReportStatusBadge';

const SWATCH_RADIUS = 6;

function LegendEntry({ participant, ideaCount }: Contribution): ReactElement {
  const { name, color } = participant;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, ${getColorName(color)}, ${formatCount(ideaCount, 'idea')}`}
      style={styles.legendEntry}
    >
      <Svg width={2 * SWATCH_RADIUS} height={2 * SWATCH_RADIUS}>
        <Circle cx={SWATCH_RADIUS} cy={SWATCH_RADIUS} r={SWATCH_RADIUS} fill={color} />
      </Svg>
      <Text variant="label" weight="regular" style={styles.shrinking}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {ideaCount}
      </Text>
    </View>
  );
}

interface ReportSummaryProps {
  report: Report;
  actionItems: readonly ActionItem[];
}

export function ReportSummary({ report, actionItems }: ReportSummaryProps): ReactElement {
  const navigation = useNavigation();
  const contributions = getContributions(report);
  const facilitatorText = report.facilitatorName ? ` · Led by ${report.facilitatorName}` : '';
  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <ReportStatusBadge status={report.status} />
        <Text variant="caption" color="textSecondary" style={styles.shrinking}>
          {formatCalendarDate(report.sessionDate) + facilitatorText}
        </Text>
      </View>
      <Text role="heading" variant="heading">
        {report.title}
      </Text>
      {report.problem !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          {report.problem}
        </Text>
      )}
      {contributions.length > 0 && (
        <>
          <ContributionBar contributions={contributions} />
          <View role="list" aria-label="Legend" style={styles.legend}>
            {contributions.map((contribution) => (
              <LegendEntry key={contribution.participant.id} {...contribution} />
            ))}
          </View>
        </>
      )}
      {actionItems.length > 0 && (
        <Chip
          label={formatActionItemProgress(actionItems)}
          icon="checkmark-circle-outline"
          trailingIcon="chevron-forward"
          aria-label={`${formatActionItemProgress(actionItems)}. Show on the board`}
          isSelected
          onPress={() =>
            navigation.navigate(
              'Home',
              { screen: 'Board', params: { reportId: report.id } },
              { pop: true },
            )
          }
          style={styles.progress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6, marginTop: 2 },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  progress: { alignSelf: 'flex-start', marginBottom: -6 },
  shrinking: { flexShrink: 1 },
});
