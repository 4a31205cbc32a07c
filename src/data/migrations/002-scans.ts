export const CREATE_SCANS = `
CREATE TABLE scans (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  codeFormat TEXT,
  payload TEXT,
  isLink INTEGER NOT NULL,
  imageUri TEXT,
  ocrText TEXT,
  ocrLanguage TEXT,
  createdAt TEXT NOT NULL
);
`;
