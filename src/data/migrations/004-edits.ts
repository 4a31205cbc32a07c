export const CREATE_EDITS = `
CREATE TABLE edits (
  id TEXT PRIMARY KEY NOT NULL,
  sourceCaptureIds TEXT NOT NULL,
  template TEXT NOT NULL,
  filterId TEXT,
  filterIntensity INTEGER NOT NULL,
  brightness INTEGER NOT NULL,
  contrast INTEGER NOT NULL,
  saturation INTEGER NOT NULL,
  caption TEXT,
  outputCaptureId TEXT NOT NULL UNIQUE REFERENCES captures (id) ON DELETE CASCADE,
  createdAt TEXT NOT NULL
);
`;
