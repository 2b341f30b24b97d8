import { Fragment, useState, type ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { getColorName } from '@/domain/colors';
import { getContributions } from '@/domain/ideaGroups';
import { formatCount } from '@/domain/text';
import type { Report } from '@/types/api';

import { AddPeopleCard } from './AddPeopleCard';
import { ParticipantSheet } from './ParticipantSheet';

export function PeopleTab({ report }: { report: Report }): ReactElement {
  const [editedParticipantId, setEditedParticipantId] = useState<string>();
  const editedParticipant = report.participants.find(({ id }) => id === editedParticipantId);
  return (
    <ScreenScrollView>
      <AddPeopleCard report={report} />
      {report.participants.length > 0 && (
        <Card isPadded={false}>
          {getContributions(report).map(({ participant, ideaCount }, index) => (
            <Fragment key={participant.id}>
              {index > 0 && <Divider />}
              <ListRow
                leading={<Avatar name={participant.name} color={participant.color} size={34} />}
                title={participant.name}
                subtitle={`${getColorName(participant.color)} · ${formatCount(ideaCount, 'idea')}`}
                onPress={() => setEditedParticipantId(participant.id)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {editedParticipant && (
        <ParticipantSheet
          report={report}
          participant={editedParticipant}
          onClose={() => setEditedParticipantId(undefined)}
        />
      )}
    </ScreenScrollView>
  );
}
