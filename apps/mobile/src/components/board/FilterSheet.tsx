import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SwitchRow } from '@/components/forms/SwitchRow';
import type { BoardFilter } from '@/domain/boardColumns';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectReportFilterOptions } from '@/store/selectors/board';
import { CONTROL_HEIGHT, spacing } from '@/theme/layout';

interface FilterSheetProps {
  filter: BoardFilter;
  onSelectReport: (reportId: string | null) => void;
  onToggleOverdue: () => void;
  onClose: () => void;
}

export function FilterSheet({
  filter,
  onSelectReport,
  onToggleOverdue,
  onClose,
}: FilterSheetProps): ReactElement {
  const options = useAppSelector(selectReportFilterOptions);
  return (
    <BottomSheet isVisible title="Filter the board" onClose={onClose}>
      <Card isPadded={false}>
        <SwitchRow
          title="Overdue only"
          icon="alarm-outline"
          value={filter.isOverdueOnly}
          onChange={onToggleOverdue}
        />
      </Card>
      <SectionHeading title="Report" />
      <View role="radiogroup" aria-label="Report">
        {options.map(({ reportId, title, itemCount }) => {
          const isSelected = reportId === filter.reportId;
          return (
            <Touchable
              key={reportId ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${title}, ${formatCount(itemCount, 'item')}`}
              onPress={() => {
                onSelectReport(reportId);
                onClose();
              }}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <Text
                weight={isSelected ? 'semibold' : 'regular'}
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              <Text variant="label" color="textSecondary">
                {itemCount}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
