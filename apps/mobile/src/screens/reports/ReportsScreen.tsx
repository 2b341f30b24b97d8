import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/common/FloatingButton';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SkeletonList } from '@/components/common/Skeleton';
import { ReportList } from '@/components/reports/list/ReportList';
import { searchReports } from '@/domain/reportSearch';
import { useCreateReport } from '@/hooks/useCreateReport';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useRefresh } from '@/hooks/useRefresh';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectReports } from '@/store/selectors/entities';
import { selectHasDeletedEntities } from '@/store/selectors/reports';
import { selectLoadStatus } from '@/store/selectors/sync';

export function ReportsScreen({ navigation }: TabScreenProps<'Reports'>): ReactElement {
  const reports = useFocusedSelector(selectReports);
  const hasDeletedEntities = useAppSelector(selectHasDeletedEntities);
  const loadStatus = useAppSelector(selectLoadStatus);
  const { refresh } = useRefresh();
  const createReport = useCreateReport();
  const [query, setQuery] = useState<string | null>(null);
  const matches = useMemo(() => searchReports(reports, query ?? ''), [reports, query]);
  const isSearching = query !== null;
  const hasHeaderActions = reports.length > 0 || hasDeletedEntities || isSearching;
  const isEmpty = reports.length === 0 && loadStatus === 'loaded';
  const createAction = {
    label: 'New report',
    icon: 'add',
    onPress: () => void createReport(),
  } as const;

  function renderBody(): ReactElement {
    if (matches.length > 0) return <ReportList matches={matches} />;
    if (reports.length > 0) {
      return (
        <EmptyState
          illustration="search"
          title="No reports match"
          message="No title, problem or idea has all of those words. Try fewer."
        />
      );
    }
    if (loadStatus === 'loading') return <SkeletonList />;
    if (loadStatus === 'failed') {
      return (
        <View style={styles.error}>
          <ErrorState
            title="Couldn’t load your reports"
            message="Check your connection. You can still start a new report."
            onRetry={refresh}
          />
        </View>
      );
    }
    return (
      <EmptyState
        illustration="ideas"
        title="No reports yet – start your first brainstorm"
        message="Name a problem, add the people in the room and write down every idea."
        action={createAction}
      />
    );
  }

  const header = (
    <ScreenHeader
      title="Reports"
      actions={
        hasHeaderActions && (
          <>
            <IconButton
              icon="trash-outline"
              label="Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
            {(reports.length > 0 || isSearching) && (
              <IconButton
                icon={isSearching ? 'close' : 'search-outline'}
                label={isSearching ? 'Close search' : 'Search reports'}
                onPress={() => setQuery(isSearching ? null : '')}
              />
            )}
          </>
        )
      }
    >
      {isSearching && <SearchField label="Search titles and ideas" onSearch={setQuery} autoFocus />}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {renderBody()}
      {!isEmpty && !isSearching && <FloatingButton {...createAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
