import { Fragment, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { formatCalendarDate } from '@/domain/dates';
import { planNewParticipants } from '@/domain/participantPlan';
import { filterNewNames, MAX_SECTION_COUNT } from '@/domain/reportRules';
import { formatCount } from '@/domain/text';
import { useAddParticipants } from '@/hooks/useAddParticipants';
import { useToast } from '@/hooks/useToast';
import { useUpdateReport } from '@/hooks/useUpdateReport';
import type { Report } from '@/types/api';

// The sheet is not virtualized, and a team to copy is in a recent report.
const MAX_SOURCE_COUNT = 40;

interface CopySetupSheetProps {
  report: Report;
  sourceReports: readonly Report[];
  onClose: () => void;
}

function formatSetup(participantCount: number, sectionCount: number): string {
  return `${formatCount(participantCount, 'person', 'people')} and ${formatCount(sectionCount, 'section')}`;
}

export function CopySetupSheet({
  report,
  sourceReports,
  onClose,
}: CopySetupSheetProps): ReactElement {
  const addParticipants = useAddParticipants(report.id);
  const updateReport = useUpdateReport(report.id);
  const showToast = useToast();

  async function copySetup(source: Report): Promise<void> {
    onClose();
    const participants = planNewParticipants(report, source.participants);
    const freeSectionCount = MAX_SECTION_COUNT - report.sections.length;
    const labels = filterNewNames(source.sections, report.sections).slice(0, freeSectionCount);
    const isSaved =
      (await addParticipants(participants)) &&
      (labels.length === 0 || (await updateReport({ sections: [...report.sections, ...labels] })));
    if (isSaved) {
      showToast({ message: `Added ${formatSetup(participants.length, labels.length)}` });
    }
  }

  return (
    <BottomSheet isVisible title="Copy people and sections" onClose={onClose}>
      <Card isPadded={false}>
        {sourceReports.slice(0, MAX_SOURCE_COUNT).map((source, index) => (
          <Fragment key={source.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon="people-outline"
              title={source.title}
              subtitle={`${formatCalendarDate(source.sessionDate)} · ${formatSetup(source.participants.length, source.sections.length)}`}
              onPress={() => void copySetup(source)}
            />
          </Fragment>
        ))}
      </Card>
    </BottomSheet>
  );
}
