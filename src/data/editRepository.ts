import { editSchema } from '@/domain/editor/edit';

import { defineTable } from './table';

export const editTable = defineTable({
  name: 'edits',
  schema: editSchema,
  jsonColumns: ['sourceCaptureIds'],
});
