// SQLite reads a row's columns in order, so the long ones come last and a list never touches them.
export const CREATE_SCANS = `
CREATE TABLE scans (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  isDeleted INTEGER NOT NULL DEFAULT 0,
  codeFormat TEXT,
  payloadType TEXT,
  isLink INTEGER NOT NULL,
  title TEXT NOT NULL,
  preview TEXT NOT NULL,
  pageCount INTEGER NOT NULL,
  imageUri TEXT,
  ocrLanguage TEXT,
  payload TEXT,
  ocrText TEXT
);
CREATE INDEX scansByTime ON scans (isDeleted, createdAt, id, type);

CREATE TABLE scanSearchTexts (
  scanId TEXT PRIMARY KEY NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  foldedText TEXT NOT NULL
);
`;
