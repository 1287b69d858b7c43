import { z } from 'zod';
import { defineEntity, type Row } from '../sync';
import { type Role, roleSchema } from './company';

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Administrador',
  member: 'Membro',
};

/** An active member, under the user's id. Devices only read it: changes need a connection. */
export const memberEntity = defineEntity({
  name: 'member',
  scopeKind: 'company',
  fieldsSchema: z.object({
    name: z.string(),
    email: z.string(),
    role: roleSchema,
  }),
  label: 'Membro',
  fieldLabels: { name: 'nome', email: 'e-mail', role: 'papel' },
});
export type Member = Row<typeof memberEntity>;
