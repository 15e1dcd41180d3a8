import { z } from 'zod';

import { departmentSchema } from '@shelftally/data/schema';

/** What the leader sets up for one visit. Every field has a default. */
export const visitSchema = z.object({
  departments: z.array(departmentSchema).default([]),
});
