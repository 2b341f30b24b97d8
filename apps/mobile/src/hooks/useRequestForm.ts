import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { ApiError, type ApiErrorCode } from '@/services/apiError';
import { getErrorMessage } from '@/services/errorMessages';

interface RequestFormOptions<Values extends FieldValues> {
  schema: GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
  /** The errors that appear under a field. Every other error becomes `formError`. */
  fieldsByErrorCode?: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
}

interface RequestForm<Values extends FieldValues> extends UseFormReturn<Values, unknown, Values> {
  submit: () => void;
  isSubmitting: boolean;
  formError: string | undefined;
}

/** A form that needs a connection: it validates, sends one request and shows the API's refusal. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  fieldsByErrorCode = {},
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values, unknown, Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      const fieldName = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
      form.setError(
        fieldName ?? 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit(): void {
    // The keyboard's return key stays active while the button is disabled.
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, submit, isSubmitting, formError: errors.root?.message };
}
