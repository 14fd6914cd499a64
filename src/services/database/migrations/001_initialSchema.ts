export const initialSchema: string[] = [
  `CREATE TABLE assessments (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed', 'discarded')),
    job_context TEXT,
    started_at TEXT NOT NULL,
    completed_at TEXT,
    completed_local_time TEXT,
    CHECK ((status = 'completed') = (completed_at IS NOT NULL AND completed_local_time IS NOT NULL))
  )`,
  `CREATE UNIQUE INDEX one_assessment_in_progress
    ON assessments (status) WHERE status = 'in_progress'`,
  `CREATE TABLE responses (
    assessment_id TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    value INTEGER NOT NULL CHECK (value IN (1, 2, 3, 4, 5)),
    answered_at TEXT NOT NULL,
    PRIMARY KEY (assessment_id, item_id)
  )`,
  `CREATE TRIGGER responses_are_final BEFORE INSERT ON responses
    WHEN (SELECT status FROM assessments WHERE id = NEW.assessment_id) <> 'in_progress'
    BEGIN SELECT RAISE(ABORT, 'assessment_id must name an assessment in progress'); END`,
  `CREATE TABLE reflections (
    assessment_id TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
    block_id TEXT NOT NULL,
    text TEXT NOT NULL CHECK (length(text) <= 1000),
    created_at TEXT NOT NULL,
    PRIMARY KEY (assessment_id, block_id)
  )`,
  `CREATE TABLE scale_scores (
    assessment_id TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
    scale_id TEXT NOT NULL,
    mean REAL NOT NULL CHECK (mean BETWEEN 1 AND 5),
    zone TEXT NOT NULL CHECK (zone IN ('development', 'neutral', 'buffer')),
    priority REAL NOT NULL,
    PRIMARY KEY (assessment_id, scale_id)
  )`,
  `CREATE TABLE favorites (
    measure_id TEXT NOT NULL PRIMARY KEY,
    created_at TEXT NOT NULL
  )`,
  `CREATE TABLE checked_steps (
    measure_id TEXT NOT NULL,
    step_index INTEGER NOT NULL CHECK (step_index >= 0),
    PRIMARY KEY (measure_id, step_index)
  )`,
  `CREATE TABLE submissions (
    id TEXT NOT NULL PRIMARY KEY,
    assessment_id TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
    target TEXT NOT NULL CHECK (target IN ('research', 'company')),
    payload TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    reason TEXT,
    consent_at TEXT NOT NULL,
    sent_at TEXT,
    UNIQUE (assessment_id, target)
  )`,
  // No foreign key: a row outlives its assessment, or deleting one would allow a second share.
  `CREATE TABLE shared_team_codes (
    team_code TEXT NOT NULL PRIMARY KEY,
    submission_id TEXT NOT NULL,
    request_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE preferences (
    name TEXT NOT NULL PRIMARY KEY,
    json_value TEXT NOT NULL
  )`,
];
