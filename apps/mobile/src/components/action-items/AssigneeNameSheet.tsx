import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_ASSIGNEE_NAME_LENGTH, type Assignee } from '@/domain/assignees';
import { createTextSchema } from '@/domain/fieldSchemas';

const nameFormSchema = v.object({
  name: createTextSchema({ maxLength: MAX_ASSIGNEE_NAME_LENGTH }),
});

interface AssigneeNameSheetProps {
  assignee: Assignee;
  onClose: (assignee: Assignee) => void;
}

/** Every way of closing the sheet keeps the typed name. */
export function AssigneeNameSheet({ assignee, onClose }: AssigneeNameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(nameFormSchema),
    defaultValues: { name: assignee.name ?? '' },
  });
  const submitName = handleSubmit(({ name }) => onClose({ ...assignee, name: name || null }));
  const closeSheet = () => void submitName();
  return (
    <BottomSheet
      isVisible
      title="Assignee’s name"
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={`Shown instead of ${assignee.email}.`}
        characterLimit={MAX_ASSIGNEE_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={closeSheet}
      />
    </BottomSheet>
  );
}
