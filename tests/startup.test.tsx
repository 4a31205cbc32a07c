import { screen } from 'expo-router/testing-library';

import { renderApp } from './support/renderApp';
import { createTestContext } from './support/testContext';

const mockLoadedModules = [];

function mockRecordLoad(moduleName) {
  mockLoadedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('@/features/gallery/GalleryScreen', () =>
  mockRecordLoad('@/features/gallery/GalleryScreen'),
);
jest.mock('@/features/editor/EditorScreen', () => mockRecordLoad('@/features/editor/EditorScreen'));
jest.mock('@/export/pdf/pdfWriter', () => mockRecordLoad('@/export/pdf/pdfWriter'));

test('the Camera opens without the Gallery, the Editor, PDF code or the model', async () => {
  const context = await createTestContext();
  const segment = jest.spyOn(context.services.personSegmenter, 'segment');

  await renderApp(context);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(mockLoadedModules).toEqual([]);
  expect(segment).not.toHaveBeenCalled();
});

test('the Camera is ready while recovery is still running', async () => {
  const context = await createTestContext();
  const listDirectory = jest.spyOn(context.services.fileStorage, 'listDirectory');
  listDirectory.mockReturnValue(new Promise(() => undefined));

  await renderApp(context);

  expect(listDirectory).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
