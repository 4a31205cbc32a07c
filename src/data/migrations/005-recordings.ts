export const CREATE_RECORDINGS = `
CREATE TABLE recordings (
  id TEXT PRIMARY KEY NOT NULL,
  captureStatus TEXT NOT NULL,
  stamp TEXT NOT NULL
);
`;
