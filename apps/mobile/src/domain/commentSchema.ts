import * as v from 'valibot';

import { LIMITS } from '@/types/limits.generated';

import { createTextSchema } from './fieldSchemas';

export const MAX_COMMENT_LENGTH = LIMITS.CommentCreate.text.maxLength;

export const commentSchema = v.object({
  comment: createTextSchema({
    maxLength: MAX_COMMENT_LENGTH,
    requiredMessage: 'Write a comment first.',
    isMultiline: true,
  }),
});
