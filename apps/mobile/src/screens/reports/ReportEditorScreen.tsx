import { useState, type ReactElement } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ContributionLinkButton } from '@/components/reports/editor/ContributionLinkButton';
import { DetailsTab } from '@/components/reports/editor/DetailsTab';
import { EditorHeader, type EditorTab } from '@/components/reports/editor/EditorHeader';
import { IdeaAddBar } from '@/components/reports/editor/IdeaAddBar';
import { IdeasTab } from '@/components/reports/editor/IdeasTab';
import { NoCriticismBanner } from '@/components/reports/editor/NoCriticismBanner';
import { PeopleTab } from '@/components/reports/editor/PeopleTab';
import { TimerButton } from '@/components/reports/editor/TimerButton';
import { MissingEntity } from '@/components/reports/MissingEntity';
import { useListEndScroll } from '@/hooks/useListEndScroll';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import type { Idea, Report } from '@/types/api';

function ReportEditor({ report }: { report: Report }): ReactElement {
  const hasParticipants = report.participants.length > 0;
  const [tab, setTab] = useState<EditorTab>(hasParticipants ? 'ideas' : 'details');
  const { listProps, revealLastItem } = useListEndScroll<Idea>(report.ideas.length);
  const hasAddBar = tab === 'ideas' && hasParticipants;

  function renderNextStep(label: string, nextTab: EditorTab): ReactElement {
    return (
      <BottomBar isColumn>
        <Button label={label} onPress={() => setTab(nextTab)} />
      </BottomBar>
    );
  }

  function renderFooter(): ReactElement | null {
    if (hasAddBar) return <IdeaAddBar report={report} onAdded={() => void revealLastItem()} />;
    if (report.ideas.length > 0) return null;
    if (tab === 'details') return renderNextStep('Next: who’s here?', 'people');
    return hasParticipants ? renderNextStep('Next: collect ideas', 'ideas') : null;
  }

  return (
    <Screen
      avoidsKeyboard={hasAddBar}
      header={
        <>
          <EditorHeader report={report} tab={tab} onTabChange={setTab} />
          <NoCriticismBanner>
            {report.status === 'draft' && hasParticipants && (
              <ContributionLinkButton report={report} />
            )}
            <TimerButton reportId={report.id} />
          </NoCriticismBanner>
        </>
      }
      footer={renderFooter()}
    >
      {tab === 'details' && <DetailsTab report={report} />}
      {tab === 'people' && <PeopleTab report={report} />}
      {tab === 'ideas' && (
        <IdeasTab report={report} listProps={listProps} onAddPeople={() => setTab('people')} />
      )}
    </Screen>
  );
}

export function ReportEditorScreen({ route }: RootScreenProps<'ReportEditor'>): ReactElement {
  const report = useAppSelector((state) => selectReportById(state, route.params.reportId));
  return report ? (
    <ReportEditor key={report.id} report={report} />
  ) : (
    <MissingEntity name="Report" />
  );
}
