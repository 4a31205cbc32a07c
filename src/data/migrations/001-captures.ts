export const CREATE_CAPTURES = `
CREATE TABLE captures (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  mode TEXT NOT NULL,
  status TEXT NOT NULL,
  libraryStatus TEXT NOT NULL,
  libraryAssetId TEXT,
  libraryClipAssetId TEXT,
  localUri TEXT NOT NULL,
  thumbnailUri TEXT NOT NULL,
  clipUri TEXT,
  createdAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  burstGroupId TEXT,
  sharpness REAL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  byteCount INTEGER NOT NULL,
  durationMs INTEGER,
  latitude REAL,
  longitude REAL,
  watermarkPresetId TEXT,
  watermarkText TEXT,
  proSettings TEXT,
  isEdit INTEGER NOT NULL,
  dayKey TEXT GENERATED ALWAYS AS (date(createdAt, utcOffsetMinutes || ' minutes'))
);
CREATE INDEX capturesByTime ON captures (status, createdAt, id);
CREATE INDEX capturesByLibraryStatus ON captures (libraryStatus, status, createdAt);
-- The Gallery's order. The trailing columns let a filter skip rows without reading them.
CREATE INDEX capturesByDay ON captures (
  status, dayKey, createdAt, id, kind, mode, isEdit, watermarkPresetId
);

CREATE TABLE watermarkPresets (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  layout TEXT NOT NULL,
  showTime INTEGER NOT NULL DEFAULT 1,
  timeFormat TEXT NOT NULL DEFAULT '24h',
  showPlace INTEGER NOT NULL DEFAULT 0,
  placeStyle TEXT NOT NULL DEFAULT 'coords',
  customText TEXT NOT NULL DEFAULT '',
  position TEXT NOT NULL,
  size TEXT NOT NULL DEFAULT 'M',
  colorHex TEXT NOT NULL,
  opacity INTEGER NOT NULL DEFAULT 100,
  isActive INTEGER NOT NULL,
  updatedAt TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ'))
);
CREATE UNIQUE INDEX activeWatermarkPreset ON watermarkPresets (isActive) WHERE isActive = 1;
INSERT INTO watermarkPresets (id, name, layout, position, colorHex, isActive) VALUES
  ('3f0c6a52-8d1e-4b6f-9a27-5c41e0b7d301', 'Check-in', 'check_in', 'bottom_left', '#FFFFFF', 1),
  ('3f0c6a52-8d1e-4b6f-9a27-5c41e0b7d302', 'Memory', 'memory', 'bottom_right', '#FF9A3D', 0),
  ('3f0c6a52-8d1e-4b6f-9a27-5c41e0b7d303', 'Simple', 'simple', 'bottom_right', '#FFFFFF', 0);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  saveLocation INTEGER NOT NULL DEFAULT 0,
  previewBeforeSave INTEGER NOT NULL DEFAULT 1,
  motionDefault INTEGER NOT NULL DEFAULT 0,
  shutterSound INTEGER NOT NULL DEFAULT 1,
  photoFormat TEXT NOT NULL DEFAULT 'jpeg',
  videoResolution TEXT NOT NULL DEFAULT '1080p',
  gridOn INTEGER NOT NULL DEFAULT 0,
  levelOn INTEGER NOT NULL DEFAULT 0,
  watermarkOn INTEGER NOT NULL DEFAULT 1,
  timerSeconds INTEGER NOT NULL DEFAULT 0,
  portraitBlur TEXT NOT NULL DEFAULT 'medium',
  documentAutoCapture INTEGER NOT NULL DEFAULT 1,
  ocrScript TEXT,
  recentNotes TEXT NOT NULL DEFAULT '[]'
);
INSERT INTO settings (id) VALUES (1);

CREATE TABLE unreferencedFiles (path TEXT PRIMARY KEY NOT NULL);
`;
