import { hex as computeContrast } from 'wcag-contrast';
import {
  DARK_COLORS,
  LABEL_PALETTE,
  LIGHT_COLORS,
} from '../../src/constants/colors';
import { LABEL_COLORS } from '../../src/domain/model';

const PAGE_SURFACES = ['background', 'surface', 'surfaceTint'];
const DARK_SURFACES = [
  'header',
  'headerControl',
  'appBarGradient',
  'heroGradient',
  'cardTitleBackground',
  'toast',
];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: PAGE_SURFACES,
  textSecondary: PAGE_SURFACES,
  accentText: PAGE_SURFACES,
  placeholder: ['surface'],
  danger: ['background', 'surface', 'dangerTint'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onAccent: ['accentGradient'],
  inUseText: ['inUseTint'],
  queuedText: ['queuedTint'],
  accent: DARK_SURFACES,
  onHeader: DARK_SURFACES,
  onHeaderMuted: DARK_SURFACES,
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([textColor, backgrounds]) =>
    backgrounds.map(background => [textColor, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)(
    'has a contrast of 4.5 for %s on %s',
    (textColor, background) => {
      const ratios = [colors[background]]
        .flat()
        .map(color => computeContrast(colors[textColor], color));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('both themes define the same tokens', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

test.each(LABEL_COLORS)(
  'the cells on a %s chip have a contrast of 3',
  color => {
    const { foreground, background } = LABEL_PALETTE[color];

    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(3);
  },
);
