/**
 * Rated capacities in mAh by size. They come from secondary sources, so the field
 * stays editable.
 */
export const BRAND_PRESETS = [
  { brand: 'eneloop', AA: [2000, 1900], AAA: [800, 750] },
  { brand: 'eneloop pro', AA: [2500], AAA: [930] },
  { brand: 'eneloop lite', AA: [950], AAA: [550] },
  { brand: 'IKEA LADDA', AA: [2450, 1900], AAA: [900, 750] },
  { brand: 'Amazon Basics', AA: [2000, 2400], AAA: [800, 850] },
  { brand: 'Duracell', AA: [2500, 1300], AAA: [900, 750] },
  { brand: 'Energizer', AA: [2300], AAA: [] },
  { brand: 'Varta', AA: [2100, 2600], AAA: [800, 1000] },
  { brand: 'GP ReCyko', AA: [2100, 2600], AAA: [850, 950] },
  { brand: 'EBL', AA: [2800], AAA: [1100] },
];
