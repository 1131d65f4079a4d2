/**
 * One script a schema version, for the fields that src/model declares. Those not yet applied run in one transaction.
 * A script that has been released is never edited.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE people (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    note TEXT,
    searchName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT REFERENCES people ON DELETE CASCADE,
    note TEXT,
    skipped TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    finishedAt TEXT,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX visitsByPerson ON visits (personId, startedAt);
  CREATE INDEX visitsUnfinished ON visits (startedAt) WHERE finishedAt IS NULL;

  CREATE TABLE media (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('photo', 'video')),
    fileUri TEXT NOT NULL UNIQUE,
    thumbnailFile TEXT NOT NULL UNIQUE,
    bytes INTEGER NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    durationMs INTEGER,
    sourceVideoId TEXT REFERENCES media ON DELETE SET NULL,
    sourceTimeMs REAL,
    personId TEXT REFERENCES people ON DELETE SET NULL,
    visitId TEXT REFERENCES visits ON DELETE SET NULL,
    "view" TEXT CHECK ("view" IN ('front', 'right', 'back', 'left')),
    camera TEXT CHECK (camera IN ('back', 'front')),
    overlaysBaked TEXT NOT NULL,
    deviceRollDeg REAL,
    levelDeg REAL,
    levelSource TEXT CHECK (levelSource IN ('sensor', 'line')),
    capturedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    label TEXT,
    note TEXT,
    searchText TEXT NOT NULL
  );
  -- The list indexes carry the filtered columns, so a search reads no table page for a row that it rejects.
  CREATE INDEX mediaList ON media (type, capturedAt, createdAt, id, personId, visitId, searchText);
  CREATE INDEX mediaByPerson ON media (personId, type, capturedAt, createdAt, id);
  CREATE INDEX mediaByVisit ON media (visitId);
  CREATE INDEX mediaBySource ON media (sourceVideoId);
  CREATE INDEX mediaByAge ON media (createdAt);

  CREATE TABLE measurements (
    id TEXT PRIMARY KEY NOT NULL,
    mediaId TEXT NOT NULL REFERENCES media ON DELETE CASCADE,
    kind TEXT NOT NULL,
    reference TEXT,
    name TEXT,
    side TEXT CHECK (side IN ('left', 'right')),
    "view" TEXT CHECK ("view" IN ('front', 'right', 'back', 'left')),
    points TEXT NOT NULL,
    angles TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX measurementsByMedia ON measurements (mediaId, createdAt, id);

  CREATE TABLE images (
    id TEXT PRIMARY KEY NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    thumbnailFile TEXT NOT NULL UNIQUE,
    cleanFile TEXT NOT NULL UNIQUE,
    bytes INTEGER NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    sourceMediaId TEXT REFERENCES media ON DELETE SET NULL,
    sourceMeasurementId TEXT REFERENCES measurements ON DELETE SET NULL,
    personId TEXT REFERENCES people ON DELETE SET NULL,
    snapshot TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    label TEXT,
    note TEXT,
    searchText TEXT NOT NULL
  );
  CREATE INDEX imagesList ON images (createdAt, id, personId, searchText);
  CREATE INDEX imagesByPerson ON images (personId, createdAt, id);
  CREATE INDEX imagesByMedia ON images (sourceMediaId);
  CREATE INDEX imagesByMeasurement ON images (sourceMeasurementId);

  -- A track has the id of its video.
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL REFERENCES media ON DELETE CASCADE,
    updatedAt TEXT NOT NULL,
    track TEXT NOT NULL
  );

  CREATE TABLE settings (id TEXT PRIMARY KEY NOT NULL, value TEXT);

  CREATE VIEW files (path) AS
    SELECT fileUri FROM media UNION ALL SELECT thumbnailFile FROM media UNION ALL
    SELECT fileUri FROM images UNION ALL SELECT thumbnailFile FROM images UNION ALL SELECT cleanFile FROM images;
  `,
  `
  ALTER TABLE media ADD turnDeg INTEGER NOT NULL DEFAULT 0 CHECK (turnDeg IN (0, 90, 180, 270));
  ALTER TABLE media ADD pitchDeg REAL;
  ALTER TABLE media ADD fovDeg REAL;
  ALTER TABLE media ADD undated INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE media ADD analysis TEXT;
  ALTER TABLE media ADD retriedBy TEXT;
  ALTER TABLE media ADD position TEXT;
  ALTER TABLE media ADD test TEXT;
  ALTER TABLE media ADD testSide TEXT;
  ALTER TABLE media ADD testBy TEXT;
  ALTER TABLE measurements ADD viewpoint TEXT;
  ALTER TABLE measurements ADD estimate TEXT;
  ALTER TABLE measurements ADD ownName TEXT;
  ALTER TABLE visits ADD "plan" TEXT NOT NULL DEFAULT '["front","right","back","left"]';

  ALTER TABLE people ADD history TEXT;
  ALTER TABLE people ADD recordNumber TEXT;
  ALTER TABLE people ADD byNumber INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE people ADD consentAt TEXT;
  ALTER TABLE people ADD pins TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE people ADD reportNote TEXT;
  ALTER TABLE people ADD heights TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE media ADD knownLength TEXT;
  ALTER TABLE visits ADD history TEXT;
  ALTER TABLE media ADD history TEXT;
  ALTER TABLE measurements ADD history TEXT;
  ALTER TABLE images ADD history TEXT;
  ALTER TABLE tracks ADD history TEXT;
  ALTER TABLE visits ADD former TEXT;
  ALTER TABLE media ADD former TEXT;
  ALTER TABLE media ADD rebuilt INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX mediaUndated ON media (type, personId) WHERE undated = 1;
  CREATE INDEX mediaBytes ON media (bytes);
  CREATE INDEX visitsByStart ON visits (startedAt);
  CREATE INDEX mediaByPlace ON media (personId, "view", position, test, testSide, capturedAt) WHERE visitId IS NOT NULL;

  CREATE TABLE typed (
    id TEXT PRIMARY KEY NOT NULL,
    visitId TEXT REFERENCES visits ON DELETE CASCADE,
    personId TEXT REFERENCES people ON DELETE CASCADE,
    takenAt TEXT,
    test TEXT NOT NULL,
    testSide TEXT CHECK (testSide IN ('left', 'right')),
    degrees REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    history TEXT
  );
  CREATE INDEX typedByVisit ON typed (visitId);
  CREATE INDEX typedByPerson ON typed (personId);
  CREATE INDEX measurementsOwn ON measurements (mediaId) WHERE ownName IS NOT NULL;

  -- EXIF of the year 9999 could be stored as +010000, which no backup takes.
  UPDATE media SET capturedAt = createdAt, undated = 1 WHERE capturedAt LIKE '+%';
  UPDATE visits SET startedAt = createdAt WHERE startedAt LIKE '+%';
  UPDATE images SET snapshot = json_set(snapshot, '$.capturedAt', createdAt, '$.undated', json('true'))
    WHERE snapshot ->> 'capturedAt' LIKE '+%';

  UPDATE media SET rebuilt = 1, undated = 1 WHERE updatedAt = '1970-01-01T00:00:00.000Z';
  UPDATE tracks SET track = replace(replace(track, '"body":', '"joints":'), '"choice":', '"naming":');
  UPDATE images SET snapshot = json_set(snapshot, '$.label', label);
  INSERT INTO settings SELECT 'lastFullBackup', json_object('at', value ->> 'at') FROM settings
    WHERE id = 'lastBackup' AND value ->> 'everyone' AND value ->> 'videos';

  -- Whoever takes a record from its place, its parent notes it, so that a restore can tell replaced from new.
  CREATE TRIGGER photoDeleted AFTER DELETE ON media BEGIN
    UPDATE visits SET former = json_patch(ifnull(former, '{}'), json_object(substr(OLD.id, -12), json('true')))
    WHERE id = OLD.visitId;
  END;
  CREATE TRIGGER photoLeftVisit AFTER UPDATE OF visitId ON media WHEN NEW.visitId IS NOT OLD.visitId BEGIN
    UPDATE visits SET former = json_patch(ifnull(former, '{}'), json_object(substr(OLD.id, -12), json('true')))
    WHERE id = OLD.visitId;
  END;
  CREATE TRIGGER measurementDeleted AFTER DELETE ON measurements BEGIN
    UPDATE media SET former = json_patch(
      ifnull(former, '{}'),
      json_object(substr(OLD.id, -12), json(ifnull(OLD.history -> 'points', '[]')))
    )
    WHERE id = OLD.mediaId;
  END;
  `,
];
