import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NAME_FIELD } from '@/components/auth/credentialFields';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { displayNameFormSchema } from '@/domain/accountSchemas';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';

interface DisplayNameSheetProps {
  displayName: string;
  isVisible: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so that closing it by accident keeps the typed name. */
export function DisplayNameSheet({
  displayName,
  isVisible,
  onClose,
}: DisplayNameSheetProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const form = useForm({
    resolver: standardSchemaResolver(displayNameFormSchema),
    values: { displayName },
  });
  const saveName = form.handleSubmit(async (changes) => {
    if (await enqueueMutation({ type: 'account/update', changes })) onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Edit name"
      onClose={onClose}
      footer={<Button label="Save" onPress={() => void saveName()} />}
    >
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="displayName"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
    </BottomSheet>
  );
}
