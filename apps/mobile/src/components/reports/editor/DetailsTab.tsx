import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import type { Report } from '@/types/api';

import { DeleteReportDialog } from '../DeleteReportDialog';
import { DetailsCard } from './DetailsCard';
import { SectionsCard } from './SectionsCard';

export function DetailsTab({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <ScreenScrollView>
      <DetailsCard report={report} />
      <SectionsCard report={report} />
      <Card isPadded={false}>
        <ListRow
          icon="document-text-outline"
          title="View and export"
          subtitle="Read it, or share it as a PDF"
          onPress={() => navigation.navigate('ReportView', { reportId: report.id }, { pop: true })}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          title="Delete report"
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Card>
      {isConfirmingDelete && (
        <DeleteReportDialog
          report={report}
          onClose={() => setIsConfirmingDelete(false)}
          onConfirm={() => navigation.navigate('Home', undefined, { pop: true })}
        />
      )}
    </ScreenScrollView>
  );
}
