export const productsSql = `
CREATE TABLE product (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  unit_cost numeric NOT NULL,
  brand text,
  code text,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE item_choice (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  control_number text NOT NULL,
  item_number integer NOT NULL,
  is_own boolean NOT NULL,
  -- No foreign key: a device that is offline may choose a deleted product.
  product_id uuid,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, control_number, item_number)
);
`;
