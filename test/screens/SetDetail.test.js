import { screen } from '@testing-library/react-native';
import {
  buildAppData,
  buildAppDataWithReadings,
  buildAppDataWithSets,
  buildChargeEvent,
  buildReadings,
  buildStateLog,
  CURRENT_TIME,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  openSetDetail,
  pressControls,
} from '../support/userActions';

async function renderSetDetail(appData) {
  const services = await renderApp(appData);
  await openSetDetail();
  return services;
}

describe('after uneven readings followed by a charge without readings', () => {
  beforeEach(() =>
    renderSetDetail(
      buildAppData({
        chargeEvents: [
          buildChargeEvent(),
          buildChargeEvent({ id: 'charge-2', chargedAt: CURRENT_TIME }),
        ],
        readings: buildReadings([1227, 1281, 1835, 1836]),
      }),
    ),
  );

  test.each([
    'Cycles, 2, Last charged Jan 8',
    'Latest average, 1545 mAh, 4 of 4 cells · Jan 2',
    'Of rated, 77.3 %, Rated 2000 mAh',
    'Spread, 609 mAh, 39.4 % of the average',
    'Cell 1, 1227 mAh, −318 from average',
    'Average chart: 1545 mAh, Jan 2, 2027, rated 2000 mAh.',
  ])('the screen has "%s"', expectedName => {
    expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
  });

  test.each(['609', '77.3', '1227 mAh'])(
    '%s has the ordinary text color',
    text => {
      expect(screen.getByText(text)).toHaveStyle({ color: '#1A1A2E' });
    },
  );
});

test('a partly measured charge names its cell count', async () => {
  await renderSetDetail(buildAppDataWithReadings([1900, 1900, 1900]));

  expect(screen.getByText('3 of 4 cells · Jan 2')).toBeOnTheScreen();
});

test('the chart of an unmeasured set says "No readings yet"', async () => {
  await renderSetDetail(buildAppData());

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test.each([
  ['ready', ['Use', 'Confirm'], 'In use'],
  ['ready', ['Top up'], 'Queued'],
  ['inUse', ['To charge queue'], 'Queued'],
  ['inUse', ['Put back unused'], 'Ready'],
  ['queued', ['Mark charged'], 'Ready'],
  ['queued', ['Retire'], 'Retired'],
  ['queued', ['Retire', 'Restore'], 'Queued'],
])(
  'from %s, pressing %j shows the badge %s',
  async (state, controlNames, expectedBadge) => {
    await renderSetDetail(buildAppDataWithSets({ state }));

    await pressControls(...controlNames);

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  },
);

test('a retired set has no state actions', async () => {
  await renderSetDetail(buildAppData());

  await pressControls('Retire');

  expect(screen.queryByRole('button', { name: /^(Use|Top up)$/ })).toBeNull();
});

test('a set whose label is taken is restored after a rename', async () => {
  const { storage } = await renderApp(
    buildAppDataWithSets({ id: 'old', retired: true }, { id: 'new' }),
  );
  await pressControls(
    'Sets',
    'Show retired',
    /^A1,.*Retired/,
    'Restore',
    'Rename',
  );
  await fillFields({ Label: 'A0' });

  await pressControls('Save', 'Restore');

  expect(storage.getSavedData().sets[0]).toMatchObject({
    label: 'A0',
    retired: false,
  });
});

describe('the delete dialog', () => {
  beforeEach(async () => {
    await renderSetDetail(buildAppDataWithReadings([1900, 1950]));
    await pressControls('Delete');
  });

  test('names what will be lost', () => {
    expect(
      screen.getByText(/^Its 1 charge and 2 readings will be lost/),
    ).toBeOnTheScreen();
  });

  test('deletes the set on "Delete"', async () => {
    await pressControls('Delete');

    expect(screen.getByText('No sets yet')).toBeOnTheScreen();
  });

  test('keeps the set on "Cancel"', async () => {
    await pressControls('Cancel');

    expect(screen.getByRole('heading', { name: 'A1' })).toBeOnTheScreen();
  });
});

test('"Show all" lists every charge, newest first', async () => {
  const chargeEvents = [3, 1, 4, 2].map(day =>
    buildChargeEvent({
      id: `charge-${day}`,
      chargedAt: `2026-05-0${day}T20:00:00.000Z`,
    }),
  );
  await renderSetDetail(buildAppData({ chargeEvents }));

  await pressControls('Show all 4 charges');

  expect(screen.getAllByText(/^May/).map(text => text.props.children)).toEqual([
    'May 4, 2026',
    'May 3, 2026',
    'May 2, 2026',
    'May 1, 2026',
  ]);
});

test.each(['Toy train', 'Dec 8 to Dec 24, 2026', '16 days'])(
  '"Where it has been" shows "%s"',
  async expectedText => {
    const stateLogs = [
      buildStateLog({
        at: '2026-12-08T20:00:00.000Z',
        locationNote: 'Toy train',
      }),
      buildStateLog({
        id: 'log-2',
        at: '2026-12-24T20:00:00.000Z',
        fromState: 'inUse',
        toState: 'ready',
      }),
    ];
    await renderSetDetail(buildAppData({ stateLogs }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
