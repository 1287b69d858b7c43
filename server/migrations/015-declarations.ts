export const declarationsSql = `
-- A company that never filled these in has no row.
CREATE TABLE legal_details (
  company_id uuid PRIMARY KEY REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = company_id),
  street text NOT NULL,
  street_number text NOT NULL,
  complement text NOT NULL,
  district text NOT NULL,
  postal_code text NOT NULL,
  representative_name text NOT NULL,
  representative_cpf text NOT NULL,
  representative_role text NOT NULL,
  representative_rg text NOT NULL,
  technical_lead_name text NOT NULL,
  technical_lead_registration text NOT NULL,
  employs_apprentices boolean NOT NULL
);
`;
