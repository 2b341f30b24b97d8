import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';

export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Notice tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
