import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/common/FloatingButton';
import { SyncRefreshControl } from '@/components/common/SyncRefreshControl';
import type { ReportMatch } from '@/domain/reportSearch';
import { SCREEN_PADDING } from '@/theme/layout';
import type { Report } from '@/types/api';

import { DeleteReportDialog } from '../DeleteReportDialog';
import { SwipeableReportRow } from './SwipeableReportRow';

export function ReportList({ matches }: { matches: readonly ReportMatch[] }): ReactElement {
  const navigation = useNavigation();
  const [reportToDelete, setReportToDelete] = useState<Report>();

  const openReport = useCallback(
    ({ id, status }: Report) => {
      navigation.navigate(status === 'draft' ? 'ReportEditor' : 'ReportView', { reportId: id });
    },
    [navigation],
  );

  return (
    <>
      <FlashList
        data={matches}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item }) => (
          <SwipeableReportRow
            {...item}
            isConfirmingDelete={item.report.id === reportToDelete?.id}
            onOpen={openReport}
            onDelete={setReportToDelete}
          />
        )}
        // A new report is inserted first, and anchoring would leave it above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {reportToDelete && (
        <DeleteReportDialog report={reportToDelete} onClose={() => setReportToDelete(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
