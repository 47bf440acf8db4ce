import fc from 'fast-check';
import {
  computeChartGeometry,
  findNearestIndex,
  PLOT_AREA,
} from '../../src/components/chart/chartGeometry';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = Date.parse('2026-01-01T08:00:00.000Z');

function buildPoint(offsetMs, mah = 1900, band) {
  return {
    chargedAt: new Date(START_TIME + offsetMs).toISOString(),
    mah,
    ...band,
  };
}

function computeGeometry(points, width = 330) {
  return computeChartGeometry({ points, ratedMah: 2000, width });
}

const getTickLabels = points =>
  computeGeometry(points).timeTicks.map(({ label }) => label);

test.each([
  ['one point', [buildPoint(0)]],
  [
    'values equal to the rated capacity',
    [buildPoint(0, 2000), buildPoint(DAY_MS, 2000)],
  ],
  ['two charges in one minute', [buildPoint(5000), buildPoint(35000, 1950)]],
  ['two charges at the same time', [buildPoint(0), buildPoint(0, 1950)]],
  ['values at 157 % of rated', [buildPoint(0, 3140), buildPoint(DAY_MS, 3100)]],
  ['the widest band', [buildPoint(0, 3001, { minMah: 1, maxMah: 6000 })]],
  [
    '1,000 points',
    Array.from({ length: 1000 }, (_, index) =>
      buildPoint(index * DAY_MS, 2100 - index),
    ),
  ],
])('everything stays inside the plot with %s', (_, points) => {
  const { positions, ratedY, width } = computeGeometry(points);
  const isInsidePlot = ({ x, y, bandTop, bandBottom }) =>
    x > PLOT_AREA.left &&
    x < width &&
    [y, bandTop, bandBottom, ratedY].every(
      value => value >= PLOT_AREA.top && value <= PLOT_AREA.bottom,
    );

  expect(positions.filter(isInsidePlot)).toHaveLength(points.length);
});

test('x is proportional to time', () => {
  const [first, second, third] = computeGeometry([
    buildPoint(0),
    buildPoint(DAY_MS),
    buildPoint(10 * DAY_MS),
  ]).positions;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('equal values get a value axis with a range', () => {
  expect(
    computeGeometry([buildPoint(0, 2000)]).valueTicks.map(({ mah }) => mah),
  ).toEqual([1900, 1950, 2000, 2050, 2100]);
});

test.each([
  [0, ['Jan 1, 2026']],
  [4, ['Jan 1', 'Jan 2', 'Jan 3', 'Jan 4', 'Jan 5']],
  [365, ['Jan 2026', 'Apr', 'Jul', 'Oct', 'Jan 2027']],
  [3650, ['2026', '2028', '2030', '2032', '2034']],
])('a span of %i days has the ticks %j', (dayCount, expectedLabels) => {
  expect(getTickLabels([buildPoint(0), buildPoint(dayCount * DAY_MS)])).toEqual(
    expectedLabels,
  );
});

/** Calls `assertTicks(timeTicks, width)` for seeded random time spans and chart widths. */
function checkTimeTicks(assertTicks) {
  const spanExponent = fc.nat(1250).map(value => value / 100);
  const property = fc.property(
    fc.nat(),
    spanExponent,
    fc.integer({ min: 240, max: 560 }),
    (offsetMs, exponent, width) => {
      const points = [
        buildPoint(offsetMs),
        buildPoint(offsetMs + 10 ** exponent),
      ];
      assertTicks(computeGeometry(points, width).timeTicks, width);
    },
  );
  fc.assert(property, { seed: 20270108, numRuns: 1000 });
}

test('time labels never overlap', () => {
  checkTimeTicks(timeTicks => {
    const edges = timeTicks.flatMap(({ left, right }) => [left, right]);

    expect(edges).toEqual([...edges].sort((left, right) => left - right));
  });
});

test('time labels stay inside the chart', () => {
  checkTimeTicks((timeTicks, width) => {
    expect(
      timeTicks.filter(({ left, right }) => left < 0 || right > width),
    ).toEqual([]);
  });
});

test('findNearestIndex prefers the nearest x', () => {
  expect(
    findNearestIndex(
      [
        { x: 50, y: 10 },
        { x: 60, y: 140 },
      ],
      { x: 57, y: 10 },
    ),
  ).toBe(1);
});

test('findNearestIndex uses y between points at the same x', () => {
  expect(
    findNearestIndex(
      [
        { x: 50, y: 10 },
        { x: 50, y: 140 },
      ],
      { x: 80, y: 120 },
    ),
  ).toBe(1);
});
