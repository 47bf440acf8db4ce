import { screen } from '@testing-library/react-native';
import { buildAppDataWithReadings } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  openSetDetail,
  pressControls,
} from '../support/userActions';

beforeEach(async () => {
  await renderApp(buildAppDataWithReadings([1900, 1950, 1850]));
  await openSetDetail();
  await pressControls(/^Cell 2,/);
});

test('the chart shows the reading against the rated capacity', () => {
  expect(
    screen.getByRole('img', {
      name: 'Reading chart: 1950 mAh, Jan 2, 2027, rated 2000 mAh.',
    }),
  ).toBeOnTheScreen();
});

test('the chart draws one dashed line', () => {
  const dashedLines = screen
    .getByRole('img')
    .findAll(node => node.type === 'RNSVGLine' && node.props.strokeDasharray);

  expect(dashedLines).toHaveLength(1);
});

test('the reading shows in the readout as well as in the list', () => {
  expect(screen.getAllByText('Jan 2, 2027 · 97.5 % of rated')).toHaveLength(2);
});

test('a chip switches to another cell', async () => {
  await pressControls('Cell 3');

  expect(screen.getByRole('img', { name: /1850 mAh/ })).toBeOnTheScreen();
});

test('an edited reading shows its new value', async () => {
  await pressControls('Edit reading, Jan 2, 2027');
  await fillFields({ 'Cell 2': '1 800' });
  await pressControls('Save');

  expect(screen.getByRole('img', { name: /1800 mAh/ })).toBeOnTheScreen();
});

test('an edit out of range is refused', async () => {
  await pressControls('Edit reading, Jan 2, 2027');
  await fillFields({ 'Cell 2': '7000' });
  await pressControls('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 6000 mAh.');
});

test('deleting the only reading empties the chart', async () => {
  await pressControls('Delete reading, Jan 2, 2027', 'Delete');

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});
