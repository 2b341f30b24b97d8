import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconCaption } from '@/components/common/IconCaption';
import { Text } from '@/components/common/Text';
import { countDoneItems, formatActionItemProgress } from '@/domain/actionItemProgress';
import { formatRecentCalendarDate } from '@/domain/dates';
import { getContributions } from '@/domain/ideaGroups';
import type { ReportMatch } from '@/domain/reportSearch';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectActionItemsByReportId } from '@/store/selectors/reports';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { ContributionBar } from '../ContributionBar';
import { REPORT_STATUS_LABELS, ReportStatusBadge } from '../ReportStatusBadge';

const MAX_AVATAR_COUNT = 5;

interface ReportCardProps
  extends ReportMatch, Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  onPress: () => void;
}

export function ReportCard({ report, matchingIdeas, ...cardProps }: ReportCardProps): ReactElement {
  const { colors } = useTheme();
  const actionItems = useAppSelector(
    (state) => selectActionItemsByReportId(state, report.id),
    shallowEqual,
  );
  const ideaCountText = formatCount(report.ideas.length, 'idea');
  const dateText = formatRecentCalendarDate(report.sessionDate);
  const avatarCount =
    report.participants.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : MAX_AVATAR_COUNT;
  const overflowCount = report.participants.length - avatarCount;
  const [firstMatch] = matchingIdeas;
  const label = [report.title, REPORT_STATUS_LABELS[report.status], ideaCountText, dateText];
  if (actionItems.length > 0) label.push(formatActionItemProgress(actionItems));

  return (
    <Card aria-label={label.join(', ')} style={styles.card} {...cardProps}>
      <View style={styles.titleRow}>
        <Text variant="subheading" numberOfLines={4} style={styles.title}>
          {report.title}
        </Text>
        <ReportStatusBadge status={report.status} />
      </View>
      {report.problem !== '' && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {report.problem}
        </Text>
      )}
      <ContributionBar contributions={getContributions(report)} />
      <View style={styles.footer}>
        <View style={styles.avatars}>
          {report.participants.slice(0, avatarCount).map(({ id, name, color }) => (
            <Avatar key={id} name={name} color={color} />
          ))}
          {overflowCount > 0 && (
            <Text variant="caption" color="textSecondary">{` +${overflowCount}`}</Text>
          )}
        </View>
        <View style={styles.facts}>
          <IconCaption icon="bulb-outline" text={ideaCountText} />
          {actionItems.length > 0 && (
            <IconCaption
              icon="checkmark-circle-outline"
              text={`${countDoneItems(actionItems)}/${actionItems.length}`}
            />
          )}
          <IconCaption icon="calendar-clear-outline" text={dateText} />
        </View>
      </View>
      {firstMatch && (
        <View style={[styles.match, { backgroundColor: colors.primaryTint }]}>
          <Text variant="caption" weight="semibold" color="primary">
            {formatCount(matchingIdeas.length, 'matching idea')}
          </Text>
          <Text variant="bodySmall" numberOfLines={2}>
            {firstMatch.text}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: 2,
  },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },

  match: { gap: 2, padding: 10, borderRadius: radii.control },
});
