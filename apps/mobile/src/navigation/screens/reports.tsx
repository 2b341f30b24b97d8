import { RecentlyDeletedScreen } from '@/screens/reports/RecentlyDeletedScreen';
import { ReportEditorScreen } from '@/screens/reports/ReportEditorScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ReportViewScreen } from '@/screens/reports/ReportViewScreen';

import { Stack, Tab } from '../navigators';

export const reportsTab = <Tab.Screen name="Reports" component={ReportsScreen} />;

export const reportScreens = (
  <>
    <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
    <Stack.Screen name="ReportView" component={ReportViewScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
  </>
);
