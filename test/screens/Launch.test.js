import { screen } from '@testing-library/react-native';
import { buildAppData, CURRENT_TIME } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getControl, pressControls } from '../support/userActions';

test('the empty state does not show while data is loading', async () => {
  await renderApp(undefined, {
    storage: { load: () => new Promise(() => {}) },
  });

  expect(screen.queryByText('Add your first set')).toBeNull();
});

test('a launch removes cached exports', async () => {
  const { fileTransfer } = await renderApp();

  expect(fileTransfer.clearExports).toHaveBeenCalledTimes(1);
});

test('a fallback to the previous file is reported', async () => {
  await renderApp(undefined, {
    storage: {
      load: async () => ({ appData: buildAppData(), isPrimaryCorrupt: true }),
    },
  });

  expect(screen.getByText('Your last change may be missing')).toBeOnTheScreen();
});

test('"Try again" recovers from a render error', async () => {
  console.error.mockImplementationOnce(() => {});
  const getCurrentTime = jest.fn(() => {
    throw new Error('Injected render error');
  });
  await renderApp(buildAppData(), { getCurrentTime });
  console.error.mockClear();
  getCurrentTime.mockReturnValue(CURRENT_TIME);

  await pressControls('Try again');

  expect(getControl(/^Use next AA/)).toBeOnTheScreen();
});
