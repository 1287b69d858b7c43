export const ingestSql = `
-- Unlogged: it is written before every call and worthless after a crash.
CREATE UNLOGGED TABLE source_pace (
  service text PRIMARY KEY,
  next_call_at timestamptz NOT NULL
);

CREATE TABLE ingest_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  first_started_at timestamptz NOT NULL,
  planned_on date,
  reconciled_on date,
  is_first_load_done boolean NOT NULL DEFAULT false,
  updated_at timestamptz
);

CREATE TABLE ingest_run (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  is_complete boolean NOT NULL
);

CREATE TABLE ingest_partition (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  route text NOT NULL,
  day date NOT NULL,
  modality_code smallint,
  next_page integer NOT NULL DEFAULT 1,
  record_count integer NOT NULL DEFAULT 0,
  last_updated_at timestamptz,
  is_final_pass boolean NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  UNIQUE (route, day, modality_code)
);
CREATE UNIQUE INDEX ingest_partition_open ON ingest_partition (route)
  WHERE route = 'open';

CREATE TABLE ingest_tender (
  tender_id integer PRIMARY KEY REFERENCES tender ON DELETE CASCADE,
  source_updated_at timestamptz,
  seen_on date,
  revision integer NOT NULL DEFAULT 1,
  loaded_revision integer NOT NULL DEFAULT 0,
  queue_priority smallint,
  failure_count integer NOT NULL DEFAULT 0,
  failed_at timestamptz
);
CREATE INDEX ingest_tender_queue ON ingest_tender (queue_priority, tender_id)
  WHERE queue_priority IS NOT NULL;

CREATE TABLE ingest_rejected_record (
  digest text PRIMARY KEY,
  kind text NOT NULL,
  control_number text,
  record text NOT NULL,
  reason text NOT NULL,
  rejected_at timestamptz NOT NULL
);
`;
