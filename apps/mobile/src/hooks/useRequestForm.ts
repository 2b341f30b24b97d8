import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/apiError';
import { getErrorMessage } from '@/services/errorMessages';

export type FieldErrorsByCode<Values extends FieldValues> = Partial<
  Record<ApiErrorCode, { name: FieldPath<Values>; message?: string }>
>;

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
  /** The errors that appear under a field. Every other error becomes `formError`. */
  fieldErrors?: FieldErrorsByCode<Values>;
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
  fieldErrors = {},
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      const fieldError = error instanceof ApiError ? fieldErrors[error.code] : undefined;
      const message = fieldError?.message ?? getErrorMessage(error);
      form.setError(fieldError?.name ?? 'root', { message }, { shouldFocus: true });
    }
  }

  function submit(): void {
    // The keyboard's return key stays active while the button is disabled.
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { ...form, submit, isSubmitting, formError: errors.root?.message };
}
