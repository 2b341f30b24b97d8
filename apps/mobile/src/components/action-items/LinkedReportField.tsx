import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RadioList, type RadioOption } from '@/components/forms/RadioList';
import { SelectField } from '@/components/forms/SelectField';
import { formatCalendarDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectReports } from '@/store/selectors/entities';
import type { Report } from '@/types/api';

const LABEL = 'Linked report';
const NO_REPORT_LABEL = 'No report';

interface LinkedReportFieldProps {
  reportId: string | null;
  onChange: (reportId: string | null) => void;
}

function buildOption({ id, title, sessionDate }: Report): RadioOption<string> {
  return { value: id, title, detail: formatCalendarDate(sessionDate) };
}

export function LinkedReportField({ reportId, onChange }: LinkedReportFieldProps): ReactElement {
  const reports = useAppSelector(selectReports);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const linkedReport = reports.find(({ id }) => id === reportId);

  function selectReport(selectedId: string | null): void {
    setIsSheetVisible(false);
    onChange(selectedId);
  }

  return (
    <>
      <SelectField
        label={LABEL}
        icon="bulb-outline"
        valueText={linkedReport?.title ?? null}
        placeholder={NO_REPORT_LABEL}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <BottomSheet
          isVisible
          title={LABEL}
          onClose={() => setIsSheetVisible(false)}
          list={
            <RadioList
              label={LABEL}
              options={[{ value: null, title: NO_REPORT_LABEL }, ...reports.map(buildOption)]}
              selectedValue={linkedReport?.id ?? null}
              onSelect={selectReport}
            />
          }
        />
      )}
    </>
  );
}
