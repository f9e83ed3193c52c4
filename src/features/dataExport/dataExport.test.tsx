import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let device;

beforeEach(async () => {
  device = await renderApp(await createTestPhone(), { route: 'Settings' });
  await pressButton(/Export all data/);
});

const findExportButton = () =>
  screen.findByRole('button', { name: 'Export zip file', disabled: false });

test('the archive goes to the share sheet', async () => {
  await pressButton('Export zip file');
  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([{ fileName: 'ankura-data-2027-01-09.zip' }]),
  );
});

test('a running export shows its progress', async () => {
  fireEvent.press(await findExportButton());
  expect(screen.getByRole('progressbar', { name: 'Preparing the file' })).toBeOnTheScreen();
});

test('a second tap is ignored', async () => {
  const button = await findExportButton();
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findExportButton();
  expect(device.sharedFiles).toHaveLength(1);
});

describe('a failed export', () => {
  beforeEach(async () => {
    device.documentError = new Error('ENOSPC');
    await pressButton('Export zip file');
  });

  test('says so', async () => {
    expect(await screen.findByText(/^The file could not be made/)).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await screen.findByText('Try again');
    device.documentError = null;
    await pressButton('Try again');
    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  });
});
