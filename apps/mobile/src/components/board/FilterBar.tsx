import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import type { BoardFilter } from '@/domain/boardColumns';
import { useAppSelector } from '@/store/hooks';
import { ALL_REPORTS_TITLE, selectOpenAssignedCount } from '@/store/selectors/board';
import { selectReportById } from '@/store/selectors/entities';
import { spacing } from '@/theme/layout';

import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  filter: BoardFilter;
  onSelectReport: (reportId: string | null) => void;
  onToggleOverdue: () => void;
}

export function FilterBar(props: FilterBarProps): ReactElement {
  const { reportId, isOverdueOnly } = props.filter;
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const assignedCount = useAppSelector(selectOpenAssignedCount);
  const reportTitle = useAppSelector(
    (state) => (reportId && selectReportById(state, reportId)?.title) ?? ALL_REPORTS_TITLE,
  );
  const filterLabel = isOverdueOnly ? `Overdue · ${reportTitle}` : reportTitle;

  return (
    <View style={styles.row}>
      <Chip
        label={filterLabel}
        aria-label={`Filter: ${filterLabel}`}
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsSheetVisible(true)}
      />
      <Chip
        label={assignedCount > 0 ? `Assigned to me · ${assignedCount}` : 'Assigned to me'}
        icon="file-tray-outline"
        onPress={() => navigation.navigate('AssignedToMe')}
        style={styles.assignedChip}
      />
      {isSheetVisible && <FilterSheet {...props} onClose={() => setIsSheetVisible(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than their pills, which already spaces the row.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  assignedChip: { flexShrink: 0, maxWidth: '62%' },
});
