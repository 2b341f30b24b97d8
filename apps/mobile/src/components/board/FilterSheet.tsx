import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { SectionHeading } from '@/components/common/SectionHeading';
import { RadioList } from '@/components/forms/RadioList';
import { SwitchRow } from '@/components/forms/SwitchRow';
import type { BoardFilter } from '@/domain/boardColumns';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectReportFilterOptions } from '@/store/selectors/board';
import { selectLoadStatus } from '@/store/selectors/sync';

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
  const isLoaded = useAppSelector(selectLoadStatus) === 'loaded';
  const list = (
    <RadioList
      label="Report"
      options={options.map(({ reportId, title, itemCount }) => ({
        value: reportId,
        title,
        detail: isLoaded ? formatCount(itemCount, 'item') : undefined,
      }))}
      selectedValue={filter.reportId}
      onSelect={(reportId) => {
        onSelectReport(reportId);
        onClose();
      }}
    />
  );
  return (
    <BottomSheet isVisible title="Filter the board" onClose={onClose} list={list}>
      <Card isPadded={false}>
        <SwitchRow
          title="Overdue only"
          icon="alarm-outline"
          value={filter.isOverdueOnly}
          onChange={onToggleOverdue}
        />
      </Card>
      <SectionHeading title="Report" />
    </BottomSheet>
  );
}
