import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Notice } from '@/components/common/Notice';
import { ColorPicker } from '@/components/forms/ColorPicker';
import { getDeleteParticipantRefusal, getRenameParticipantError } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { useDraftStore } from '@/hooks/useDraft';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import type { Participant, Report } from '@/types/api';

import { AutosavedTextField } from './AutosavedTextField';
import { EditSheetFooter } from './EditSheetFooter';

interface ParticipantSheetProps {
  report: Report;
  participant: Participant;
  onClose: () => void;
}

export function ParticipantSheet({
  report,
  participant,
  onClose,
}: ParticipantSheetProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const draftStore = useDraftStore();
  const ids = { reportId: report.id, participantId: participant.id };
  const draftKey = `participant-name:${participant.id}`;
  const otherParticipants = report.participants.filter(({ id }) => id !== participant.id);
  const deleteRefusal = getDeleteParticipantRefusal(report, participant.id);

  function removeParticipant(): void {
    draftStore.setDraft(draftKey, '');
    onClose();
    void enqueueMutation({ type: 'participant/delete', ...ids });
  }

  return (
    <BottomSheet
      isVisible
      title="Edit person"
      onClose={onClose}
      footer={
        <EditSheetFooter
          deleteLabel="Remove"
          entityName="person"
          isDeleteDisabled={deleteRefusal !== undefined}
          onDelete={removeParticipant}
          onDone={onClose}
        />
      }
    >
      <AutosavedTextField
        label="Name"
        draftKey={draftKey}
        savedValue={participant.name}
        rule={TEXT_RULES.participantName}
        getValueError={(name) => getRenameParticipantError(otherParticipants, name)}
        onSave={(name) =>
          enqueueMutation({ type: 'participant/update', ...ids, changes: { name } })
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ColorPicker
        label="Color"
        value={participant.color}
        usedColors={otherParticipants.map(({ color }) => color)}
        onChange={(color) =>
          void enqueueMutation({ type: 'participant/update', ...ids, changes: { color } })
        }
      />
      {deleteRefusal && (
        <Notice tone="neutral" icon="information-circle-outline" message={deleteRefusal} />
      )}
    </BottomSheet>
  );
}
