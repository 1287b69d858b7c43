export const companiesSql = `
CREATE TABLE company (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid NOT NULL REFERENCES user_account,
  legal_name text NOT NULL,
  cnpj text NOT NULL,
  size text NOT NULL,
  uf text NOT NULL,
  city text NOT NULL,
  ibge_city_code text NOT NULL,
  keywords text[] NOT NULL,
  catalog_codes text[] NOT NULL,
  region_ufs text[] NOT NULL,
  region_cities text[] NOT NULL,
  value_min numeric,
  value_max numeric,
  modalities integer[] NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON company (owner_user_id);

-- Active members only.
CREATE TABLE membership (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id)
);
CREATE INDEX ON membership (user_id);
`;
