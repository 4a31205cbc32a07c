// `signature` and `textRows` come last, so that listing a document's pages does not read them.
export const CREATE_SCAN_PAGES = `
CREATE TABLE scanPages (
  id TEXT PRIMARY KEY NOT NULL,
  scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL,
  revision INTEGER NOT NULL,
  status TEXT NOT NULL,
  source TEXT NOT NULL,
  quad TEXT NOT NULL,
  look TEXT NOT NULL,
  quarterTurns INTEGER NOT NULL,
  script TEXT NOT NULL,
  image TEXT,
  isTextEdited INTEGER NOT NULL,
  isTextTruncated INTEGER NOT NULL,
  text TEXT NOT NULL,
  signature TEXT,
  textRows TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX scanPagesByScan ON scanPages (scanId, sortIndex);
CREATE INDEX scanPagesByStatus ON scanPages (status);

CREATE TABLE documents (
  scanId TEXT PRIMARY KEY NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
  isUnfinished INTEGER NOT NULL,
  customTitle TEXT
);
`;
