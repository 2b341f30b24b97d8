import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import type { ActionItemForm } from '@/hooks/useActionItemForm';
import { spacing } from '@/theme/layout';
import { LIMITS } from '@/types/limits.generated';

import { AssigneeField } from './AssigneeField';
import { LinkedReportField } from './LinkedReportField';

interface ActionItemFormFieldsProps {
  form: ActionItemForm;
  isNew: boolean;
}

export function ActionItemFormFields({ form, isNew }: ActionItemFormFieldsProps): ReactElement {
  const { control, setFocus } = form;
  return (
    <>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs to be done?"
          characterLimit={LIMITS.ActionItemCreate.title.maxLength}
          multiline
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What does done look like? (optional)"
          characterLimit={LIMITS.ActionItemCreate.description.maxLength}
          multiline
          minLineCount={3}
        />
      </Card>
      <Card>
        <AssigneeField
          control={control}
          hint={isNew ? 'Each one gets an email when you save.' : 'Only new ones get an email.'}
        />
      </Card>
      <Card style={styles.card}>
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => (
            <DateField
              label="Due date"
              placeholder="No due date"
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
        <Controller
          control={control}
          name="reportId"
          render={({ field }) => (
            <LinkedReportField reportId={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
