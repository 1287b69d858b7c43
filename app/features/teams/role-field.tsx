import { type Role, ROLE_NAMES } from '@tender-finder/domain/companies';
import type { ReactElement } from 'react';
import { CheckRow, Field, ListCard } from '../../ui';

const ROLE_DESCRIPTIONS: [Role, string][] = [
  ['member', 'Usa a busca, o funil, a agenda e o cofre.'],
  ['admin', 'Também cuida da equipe, e sua assinatura vale para a empresa.'],
];

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  return (
    <Field label="Papel">
      <ListCard>
        {ROLE_DESCRIPTIONS.map(([role, description]) => (
          <CheckRow
            key={role}
            role="radio"
            title={ROLE_NAMES[role]}
            description={description}
            value={role === value}
            onChange={() => onChange(role)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
