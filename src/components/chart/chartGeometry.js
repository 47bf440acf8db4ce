import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { computeTimeTicks } from './timeTicks';

export const CHART_HEIGHT = 176;
export const PLOT_AREA = { left: 38, top: 10, bottom: CHART_HEIGHT - 28 };

const POINT_INSET = 8;
const VALUE_TICK_COUNT = 4;
/** The value axis spans at least this share of the rated capacity, so small changes look small. */
const MIN_SPAN_RATIO = 0.1;

function createValueScale(points, ratedMah) {
  const lowestMah = points.reduce(
    (lowest, point) => Math.min(lowest, point.minMah ?? point.mah),
    ratedMah,
  );
  const highestMah = points.reduce(
    (highest, point) => Math.max(highest, point.maxMah ?? point.mah),
    ratedMah,
  );
  const padding =
    Math.max(0, ratedMah * MIN_SPAN_RATIO - (highestMah - lowestMah)) / 2;
  return scaleLinear(
    [lowestMah - padding, highestMah + padding],
    [PLOT_AREA.bottom, PLOT_AREA.top],
  ).nice(VALUE_TICK_COUNT);
}

/** `points` is a non-empty list of { chargedAt, mah, minMah?, maxMah? }, oldest first. */
export function computeChartGeometry({ points, ratedMah, width }) {
  const times = points.map(point => Date.parse(point.chargedAt));
  const timeScale = scaleTime(
    [times[0], times.at(-1)],
    [PLOT_AREA.left + POINT_INSET, width - POINT_INSET],
  );
  const valueScale = createValueScale(points, ratedMah);

  const positions = points.map(
    ({ mah, minMah = mah, maxMah = mah }, index) => ({
      x: timeScale(times[index]),
      y: valueScale(mah),
      bandBottom: valueScale(minMah),
      bandTop: valueScale(maxMah),
    }),
  );
  const getX = position => position.x;

  return {
    width,
    positions,
    linePath: line(getX, position => position.y)(positions),
    bandPath: area(
      getX,
      position => position.bandBottom,
      position => position.bandTop,
    )(positions),
    ratedY: valueScale(ratedMah),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map(mah => ({ mah, y: valueScale(mah) })),
    timeTicks: computeTimeTicks(timeScale, width),
  };
}

/**
 * Picks the position nearest in x. Among positions in the same pixel column, the
 * nearest in y wins.
 */
export function findNearestIndex(positions, touch) {
  const getDistance = ({ x, y }) =>
    Math.abs(x - touch.x) + Math.abs(y - touch.y) / CHART_HEIGHT;
  return positions.reduce(
    (nearestIndex, position, index) =>
      getDistance(position) < getDistance(positions[nearestIndex])
        ? index
        : nearestIndex,
    0,
  );
}
