import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { SectionHeading } from '@/components/common/SectionHeading';
import { RadioRow } from '@/components/forms/RadioRow';
import { SwitchRow } from '@/components/forms/SwitchRow';
import type { BoardFilter } from '@/domain/boardColumns';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectReportFilterOptions } from '@/store/selectors/board';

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
        {options.map(({ reportId, title, itemCount }) => (
          <RadioRow
            key={reportId ?? 'all'}
            title={title}
            detail={formatCount(itemCount, 'item')}
            isSelected={reportId === filter.reportId}
            onPress={() => {
              onSelectReport(reportId);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
