import { z } from 'zod';
import { userNameSchema, userSchema } from '../accounts';
import { defineEndpoint } from '../api';

export const renameUserEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me',
  summary: "Change the user's name, in every team too",
  access: 'user',
  body: z.object({ name: userNameSchema }),
  response: userSchema,
});
