import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RadioRow } from '@/components/forms/RadioRow';
import { SelectField } from '@/components/forms/SelectField';
import { formatCalendarDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectReports } from '@/store/selectors/entities';

const LABEL = 'Linked report';
const NO_REPORT_LABEL = 'No report';

interface LinkedReportFieldProps {
  reportId: string | null;
  onChange: (reportId: string | null) => void;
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
      <BottomSheet
        isVisible={isSheetVisible}
        title={LABEL}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={LABEL}>
          <RadioRow
            title={NO_REPORT_LABEL}
            isSelected={linkedReport === undefined}
            onPress={() => selectReport(null)}
          />
          {reports.map(({ id, title, sessionDate }) => (
            <RadioRow
              key={id}
              title={title}
              detail={formatCalendarDate(sessionDate)}
              isSelected={id === reportId}
              onPress={() => selectReport(id)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
