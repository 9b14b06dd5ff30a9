import type { SqlConnection } from '@/services/sqlite/connection';

const SCHEMA = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    name_key TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE problems (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    title_key TEXT NOT NULL,
    category_id TEXT NOT NULL REFERENCES categories (id),
    status TEXT NOT NULL CHECK (status IN ('open', 'solved')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE UNIQUE INDEX problems_by_open_title ON problems (title_key) WHERE status = 'open';

  CREATE TABLE occurrences (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    category_id TEXT NOT NULL REFERENCES categories (id),
    minutes INTEGER NOT NULL CHECK (typeof(minutes) = 'integer' AND minutes BETWEEN 1 AND 1440),
    severity INTEGER NOT NULL CHECK (severity IN (1, 2, 3, 4, 5)),
    context TEXT NOT NULL CHECK (length(context) <= 80),
    context_key TEXT NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 1000),
    occurred_at TEXT NOT NULL CHECK (occurred_at GLOB '????-??-??T??:??:??.???Z'),
    created_at TEXT NOT NULL
  );
  CREATE INDEX occurrences_by_problem ON occurrences (problem_id, occurred_at, minutes);
  CREATE INDEX occurrences_by_time ON occurrences (occurred_at, minutes);
  CREATE INDEX occurrences_by_category ON occurrences (category_id, occurred_at, minutes);
  CREATE INDEX occurrences_by_context ON occurrences (context_key, problem_id)
    WHERE context_key <> '';

  CREATE TABLE solutions (
    id TEXT PRIMARY KEY NOT NULL,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    intervention TEXT NOT NULL CHECK (length(intervention) BETWEEN 1 AND 200),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    solved_at TEXT NOT NULL CHECK (solved_at GLOB '????-??-??T??:??:??.???Z'),
    reopened_at TEXT
  );
  CREATE INDEX solutions_by_problem ON solutions (problem_id, solved_at);

  CREATE TABLE presets (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 24),
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    minutes INTEGER NOT NULL CHECK (typeof(minutes) = 'integer' AND minutes BETWEEN 1 AND 1440),
    severity INTEGER NOT NULL CHECK (severity IN (1, 2, 3, 4, 5)),
    context TEXT NOT NULL CHECK (length(context) <= 80),
    sort_order INTEGER NOT NULL
  );

  CREATE TABLE quarantined_categories AS SELECT * FROM categories;
  CREATE TABLE quarantined_problems AS SELECT * FROM problems;
  CREATE TABLE quarantined_occurrences AS SELECT * FROM occurrences;
  CREATE TABLE quarantined_solutions AS SELECT * FROM solutions;
  CREATE TABLE quarantined_presets AS SELECT * FROM presets;
`;

export function migrateToVersion1(connection: SqlConnection): Promise<void> {
  return connection.runScript(SCHEMA);
}
