import { createExtractionServices } from '../../../test/fakes/createExtractionServices';
import { CaptureSession } from './captureSession';
import { WHOLE_PHOTO } from './cropGeometry';

async function capturePages(...names: string[]) {
  const services = createExtractionServices();
  const session = new CaptureSession(services);
  for (const name of names) await session.addPage(services.createPickedFile(name));
  const listNames = () =>
    session.state.getState().pages.map(({ photo }) => services.fileSystem.files.get(photo.uri));
  return { ...services, session, listNames };
}

test('offers the whole photo when no page is found', async () => {
  const { session } = await capturePages('a');
  expect(session.state.getState().pages[0]?.corners).toEqual(WHOLE_PHOTO);
});

test('Retake replaces the selected page only', async () => {
  const { session, listNames, createPickedFile } = await capturePages('a', 'b');
  session.selectPage(0);
  await session.replaceSelectedPage(createPickedFile('c'));
  expect(listNames()).toEqual(['c', 'b']);
});

test('a page moves one position at a time and stays selected', async () => {
  const { session, listNames } = await capturePages('a', 'b', 'c');
  session.moveSelectedPage(-1);
  session.moveSelectedPage(-1);
  expect(listNames()).toEqual(['c', 'a', 'b']);
});

test('removing the last page selects the one before it', async () => {
  const { session } = await capturePages('a', 'b', 'c');
  session.removeSelectedPage();
  expect(session.state.getState().selectedIndex).toBe(1);
});

test('holds at most 20 pages', async () => {
  const { listNames } = await capturePages(...Array.from({ length: 21 }, (_, index) => String(index)));
  expect(listNames()).toHaveLength(20);
});

test('a turned page is rectified from the corner that is shown at the top left', async () => {
  const { session, engineTransport } = await capturePages('a');
  session.rotateSelectedPage();
  await session.rectifyPages();
  expect(engineTransport.requests.at(-1)).toHaveProperty('corners.0', { x: 0, y: 1 });
});

test('no photo stays once the session’s files are removed', async () => {
  const { session, fileSystem } = await capturePages('a', 'b');
  await session.rectifyPages();
  await session.removeFiles();
  expect([...fileSystem.files]).toEqual([]);
});

test('Retake replaces the page that was selected when it began', async () => {
  const { session, listNames, createPickedFile } = await capturePages('a', 'b');
  const retake = session.replaceSelectedPage(createPickedFile('c'));
  session.selectPage(0);
  await retake;
  expect(listNames()).toEqual(['a', 'c']);
});

describe('after a kill', () => {
  async function restorePages(fileSystem) {
    const session = new CaptureSession(createExtractionServices(fileSystem.restart()));
    await session.restore();
    return session.state.getState().pages;
  }

  test('at the crop step, the last photo is restored too', async () => {
    const { session, fileSystem } = await capturePages('a', 'b');
    expect(await restorePages(fileSystem)).toEqual(session.state.getState().pages);
  });

  test('during the extraction, the pages are restored as they were ordered and rotated', async () => {
    const { session, fileSystem } = await capturePages('a', 'b');
    session.rotateSelectedPage();
    session.moveSelectedPage(-1);
    await session.rectifyPages();
    expect(await restorePages(fileSystem)).toEqual(session.state.getState().pages);
  });
});
