import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressControls, waitUntilIdle } from '../support/userActions';

test('a swipe back with unsaved edits asks before discarding', async () => {
  await renderApp();
  await pressControls('Add your first set', 'Teal');
  const nativeScreen = screen.root.find(
    node => typeof node.type === 'string' && node.props.preventNativeDismiss,
  );

  fireEvent(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await waitUntilIdle();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
