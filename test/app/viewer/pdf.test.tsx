import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BODY_TEXT, readPdfFixture } from '../../services/indexing/indexingTestSupport';
import { createPdf } from '../../support/testFiles';
import { openViewer } from './viewerTestSupport';

function createLease() {
  return createPdf([`The deposit is two rents. ${BODY_TEXT}`, BODY_TEXT, `${BODY_TEXT} A deposit is returned.`]);
}

function getShownPage(): number {
  return screen.getByTestId('pdf-view').props.page;
}

test('a PDF opens at the requested page', async () => {
  await openViewer([await createLease()], { parameters: 'page=3' });
  expect(await screen.findByText('Page 3 of 3')).toBeOnTheScreen();
  expect(getShownPage()).toBe(3);
});

test.each([
  ['99', 3],
  ['-2', 1],
  ['abc', 1],
])('the page parameter %s opens page %i', async (page, expectedPage) => {
  await openViewer([await createLease()], { parameters: `page=${page}` });
  expect(await screen.findByText(`Page ${expectedPage} of 3`)).toBeOnTheScreen();
});

test('the strip goes to a page', async () => {
  await openViewer([await createLease()]);
  fireEvent.press(await screen.findByLabelText('Page 2'));
  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  expect(getShownPage()).toBe(2);
});

test('the strip follows scrolling', async () => {
  await openViewer([await createLease()]);
  fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2);
  await waitFor(() => expect(screen.getByLabelText('Page 2')).toBeSelected());
});

test('the strip of a 500-page PDF mounts only the pages near the current one', async () => {
  await openViewer([await createLease()], {
    parameters: 'page=400',
    async prepare({ fakes, services }) {
      fakes.views.pdf.pageCount = 500;
      await services.context.database.run('UPDATE part SET page_count = 500');
    },
  });
  expect(await screen.findByText('Page 400 of 500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 400')).toBeSelected();
  expect(screen.getAllByLabelText(/^Page \d+$/).length).toBeLessThan(30);
});

test('the match bar shows the excerpt and steps through the matching pages', async () => {
  await openViewer([await createLease()], { parameters: 'page=3&query=deposit' });
  expect(await screen.findByText('Match 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText(/^….*A deposit is returned/)).toBeOnTheScreen();
  expect(screen.getByTestId('highlight')).toHaveTextContent('deposit');
  expect(screen.getByLabelText('Next match')).toBeDisabled();

  fireEvent.press(screen.getByLabelText('Previous match'));
  expect(await screen.findByText(/The deposit is two rents/)).toBeOnTheScreen();
  expect(getShownPage()).toBe(1);
});

test('the excerpt leads back to its page', async () => {
  await openViewer([await createLease()], { parameters: 'query=deposit' });
  await screen.findByText(/^The deposit is two rents/);
  fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2);
  fireEvent.press(await screen.findByText(/^Page 1: The deposit/));
  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

describe('a password-protected PDF', () => {
  beforeEach(async () => {
    await openViewer([readPdfFixture('user-password')], {
      prepare: ({ fakes }) => Object.assign(fakes.views.pdf, { password: 'juniper', pageCount: 2 }),
    });
  });

  async function submitPassword(password: string): Promise<void> {
    fireEvent.changeText(await screen.findByLabelText('Password'), password);
    fireEvent.press(screen.getByLabelText('Open PDF'));
  }

  test('opens with its password', async () => {
    await submitPassword('juniper');
    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('asks again after a wrong password', async () => {
    await submitPassword('Juniper');
    expect(await screen.findByText('That password didn’t work. Try again.')).toBeOnTheScreen();
    await submitPassword('juniper');
    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('offers no watermarked copy', async () => {
    await screen.findByText('This PDF is locked');
    expect(screen.queryByLabelText('Watermarked copy')).toBeNull();
  });
});

test('a PDF that fails to load can be tried again', async () => {
  const app = await openViewer([await createLease()], {
    prepare: ({ fakes }) => (fakes.views.pdf.isUnreadable = true),
  });
  expect(await screen.findByText('Couldn’t open this file')).toBeOnTheScreen();
  app.fakes.views.pdf.isUnreadable = false;
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});
