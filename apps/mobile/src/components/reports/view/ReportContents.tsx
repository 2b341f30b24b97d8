import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { groupIdeas, type AttributedIdea, type IdeaGrouping } from '@/domain/ideaGroups';
import { SCREEN_PADDING, spacing } from '@/theme/layout';
import type { ActionItem, Report } from '@/types/api';

import { IdeaCard } from '../IdeaCard';
import { ActionItemLoadNotice } from './ActionItemLoadNotice';
import { IdeaActionButton } from './IdeaActionButton';
import { LinkedActionItemRow } from './LinkedActionItemRow';
import { ReportSummary } from './ReportSummary';

const GROUPING_OPTIONS = [
  { value: 'order', label: 'In order' },
  { value: 'person', label: 'By person' },
  { value: 'section', label: 'By section' },
] as const;

type Row = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'idea'; entry: AttributedIdea }
  | { type: 'actionItem'; item: ActionItem }
);

interface ReportContentsProps {
  report: Report;
  actionItems: readonly ActionItem[];
  grouping: IdeaGrouping;
  onGroupingChange: (grouping: IdeaGrouping) => void;
}

function buildIdeaRows(report: Report, grouping: IdeaGrouping): Row[] {
  return groupIdeas(report, grouping).flatMap(({ key, title, entries }): Row[] => [
    { type: 'heading', key, title: `${title} · ${entries.length}` },
    ...entries.map((entry): Row => ({ type: 'idea', key: entry.idea.id, entry })),
  ]);
}

function buildActionItemRows(actionItems: readonly ActionItem[]): Row[] {
  if (actionItems.length === 0) return [];
  return [
    { type: 'heading', key: 'action-items', title: `Action items · ${actionItems.length}` },
    ...actionItems.map((item): Row => ({ type: 'actionItem', key: item.id, item })),
  ];
}

export function ReportContents({
  report,
  actionItems,
  grouping,
  onGroupingChange,
}: ReportContentsProps): ReactElement {
  const ideaRows = useMemo(() => buildIdeaRows(report, grouping), [report, grouping]);
  const rows = [...ideaRows, ...buildActionItemRows(actionItems)];

  function renderRow(row: Row): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionHeading title={row.title} style={styles.heading} />;
      case 'actionItem':
        return <LinkedActionItemRow item={row.item} />;
      case 'idea':
        return (
          <IdeaCard
            idea={row.entry.idea}
            author={row.entry.author}
            isSectionHidden={grouping === 'section'}
            trailing={
              <IdeaActionButton
                reportId={report.id}
                idea={row.entry.idea}
                actionItems={actionItems}
              />
            }
          />
        );
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      // Regrouping moves every row, and anchoring would scroll after one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <ActionItemLoadNotice />
          <ReportSummary report={report} actionItems={actionItems} />
          {ideaRows.length === 0 ? (
            <Notice
              tone="primary"
              icon="bulb-outline"
              message="No ideas yet. Edit the report to add the first one."
            />
          ) : (
            <>
              <SegmentedControl
                label="Group ideas"
                options={GROUPING_OPTIONS}
                value={grouping}
                onChange={onGroupingChange}
              />
              <Text variant="caption" color="textSecondary">
                Tap an idea’s clipboard to turn it into an action item. A blue one has an item
                already.
              </Text>
            </>
          )}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING },
  header: { gap: spacing.md },
  row: { paddingTop: spacing.sm },
  heading: { marginTop: spacing.sm },
});
