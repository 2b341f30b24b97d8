import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/forms/DateField';
import { UNTITLED_REPORT_TITLE } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { useUpdateReport } from '@/hooks/useUpdateReport';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

import { AutosavedTextField } from './AutosavedTextField';

export function DetailsCard({ report }: { report: Report }): ReactElement {
  const updateReport = useUpdateReport(report.id);
  return (
    <Card style={styles.card}>
      <AutosavedTextField
        label="Title"
        draftKey={`report-title:${report.id}`}
        savedValue={report.title === UNTITLED_REPORT_TITLE ? '' : report.title}
        placeholder={UNTITLED_REPORT_TITLE}
        rule={TEXT_RULES.title}
        onSave={(title) => updateReport({ title })}
        returnKeyType="done"
      />
      <AutosavedTextField
        label="Problem statement"
        draftKey={`report-problem:${report.id}`}
        savedValue={report.problem}
        placeholder="How might we…"
        rule={TEXT_RULES.problem}
        onSave={(problem) => updateReport({ problem })}
        multiline
        minLineCount={3}
      />
      <DateField
        label="Date"
        value={report.sessionDate}
        onChange={(sessionDate) => void updateReport({ sessionDate })}
      />
      <AutosavedTextField
        label="Facilitator"
        draftKey={`report-facilitator:${report.id}`}
        savedValue={report.facilitatorName}
        rule={TEXT_RULES.facilitatorName}
        onSave={(facilitatorName) => updateReport({ facilitatorName })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
