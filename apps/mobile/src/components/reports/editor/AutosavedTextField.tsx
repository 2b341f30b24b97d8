import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { useAutosavedText, type AutosaveOptions } from '@/hooks/useAutosavedText';

export function AutosavedTextField({
  draftKey,
  savedValue,
  rule,
  getValueError,
  onSave,
  ...fieldProps
}: AutosaveOptions & TextFieldProps): ReactElement {
  const inputProps = useAutosavedText({ draftKey, savedValue, rule, getValueError, onSave });
  return <TextField characterLimit={rule.maxLength} {...fieldProps} {...inputProps} />;
}
