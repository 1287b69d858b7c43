export const calculatorSql = `
-- A company that never saved its percentages has no row.
CREATE TABLE pricing_rates (
  company_id uuid PRIMARY KEY REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = company_id),
  tax_pct numeric NOT NULL,
  overhead_pct numeric NOT NULL,
  margin_pct numeric NOT NULL
);
`;
