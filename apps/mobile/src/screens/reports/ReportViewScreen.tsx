import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ShareLinkSheet } from '@/components/links/ShareLinkSheet';
import { MissingEntity } from '@/components/reports/MissingEntity';
import { ReportContents } from '@/components/reports/view/ReportContents';
import type { IdeaGrouping } from '@/domain/ideaGroups';
import { useExportPdf } from '@/hooks/useExportPdf';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import { selectActionItemsByReportId } from '@/store/selectors/reports';
import { selectLoadStatus } from '@/store/selectors/sync';
import type { Report } from '@/types/api';

function ReportView({ report }: { report: Report }): ReactElement {
  const reportId = report.id;
  const navigation = useNavigation();
  const actionItems = useAppSelector((state) => selectActionItemsByReportId(state, reportId));
  const loadStatus = useAppSelector(selectLoadStatus);
  const [grouping, setGrouping] = useState<IdeaGrouping>('order');
  const [isLinkSheetVisible, setIsLinkSheetVisible] = useState(false);
  const isCompactWidth = useIsCompactWidth();
  const { isExporting, exportPdf } = useExportPdf(report, actionItems, grouping);

  const header = (
    <ScreenHeader
      title="Report"
      hasBackButton
      actions={
        <>
          <IconButton
            icon="link-outline"
            label="Share a link"
            onPress={() => setIsLinkSheetVisible(true)}
          />
          <IconButton
            icon="create-outline"
            label="Edit report"
            onPress={() => navigation.navigate('ReportEditor', { reportId }, { pop: true })}
          />
        </>
      }
    />
  );
  const footer = (
    <BottomBar>
      <Button
        label="Add action item"
        icon={isCompactWidth ? undefined : 'add'}
        variant="secondary"
        onPress={() => navigation.navigate('ActionItemForm', { reportId })}
        style={styles.button}
      />
      <Button
        label="Export PDF"
        icon={isCompactWidth ? undefined : 'share-outline'}
        isLoading={isExporting}
        isDisabled={loadStatus === 'loading'}
        onPress={() => void exportPdf()}
        style={styles.button}
      />
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ReportContents
        report={report}
        actionItems={actionItems}
        grouping={grouping}
        onGroupingChange={setGrouping}
      />
      <ShareLinkSheet
        reportId={reportId}
        isVisible={isLinkSheetVisible}
        onClose={() => setIsLinkSheetVisible(false)}
      />
    </Screen>
  );
}

export function ReportViewScreen({ route }: RootScreenProps<'ReportView'>): ReactElement {
  const report = useAppSelector((state) => selectReportById(state, route.params.reportId));
  return report ? <ReportView report={report} /> : <MissingEntity name="Report" />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
