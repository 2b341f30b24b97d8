import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/common/Button';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { getCompleteRefusal } from '@/domain/reportRules';
import { useDraftStore } from '@/hooks/useDraft';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import type { Report } from '@/types/api';

import { getNewIdeaDraftKey } from './IdeaAddBar';

export type EditorTab = 'details' | 'people' | 'ideas';

interface EditorHeaderProps {
  report: Report;
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
}

export function EditorHeader({ report, tab, onTabChange }: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const draftStore = useDraftStore();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // While ideas are typed, the list needs the height more than the tabs do.
  const areTabsVisible = !(isKeyboardVisible && tab === 'ideas');

  function openReportView(): void {
    navigation.dispatch(StackActions.popTo('ReportView', { reportId: report.id }));
  }

  async function completeReport(): Promise<void> {
    const refusal = getCompleteRefusal(report, draftStore.getDraft(getNewIdeaDraftKey(report.id)));
    if (refusal) {
      showToast({ message: refusal });
      onTabChange('ideas');
    } else if (await enqueueMutation({ type: 'report/complete', reportId: report.id })) {
      openReportView();
    }
  }

  return (
    <ScreenHeader
      title={report.title}
      hasBackButton
      actions={
        report.status === 'draft' ? (
          <Button label="Mark complete" variant="text" onPress={() => void completeReport()} />
        ) : (
          <Button label="View report" variant="text" onPress={openReportView} />
        )
      }
    >
      {areTabsVisible && (
        <SegmentedControl
          label="Parts of the report"
          value={tab}
          onChange={onTabChange}
          options={[
            { value: 'details', label: 'Details' },
            { value: 'people', label: `People · ${report.participants.length}` },
            { value: 'ideas', label: `Ideas · ${report.ideas.length}` },
          ]}
        />
      )}
    </ScreenHeader>
  );
}
