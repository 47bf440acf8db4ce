import { useWatch } from 'react-hook-form';
import AppText from '../../components/base/AppText';
import { SPACING } from '../../constants/layout';
import { parseValidReadings } from '../../domain/schemas/forms';
import { computeReadingStats } from '../../domain/statistics';
import { createStyleHook } from '../../hooks/useTheme';
import { formatCellCoverage } from '../../utils/formatNumbers';

function SummaryValue({ label, value }) {
  return (
    <>
      {` · ${label} `}
      <AppText variant="captionStrong">{value}</AppText>
    </>
  );
}

/** The average and spread of the valid readings typed so far. */
export default function ReadingsSummary({ form }) {
  const styles = useStyles();
  const cellFields = useWatch({ control: form.control, name: 'mahByCell' });
  const mahValues = parseValidReadings(cellFields);
  const stats = computeReadingStats(mahValues);

  return (
    <AppText variant="caption" style={styles.summary}>
      {formatCellCoverage(mahValues.length, cellFields.length)}
      {stats && (
        <>
          <SummaryValue label="average" value={stats.averageMah} />
          {stats.spreadMah !== null && (
            <SummaryValue label="spread" value={stats.spreadMah} />
          )}
          {' mAh'}
        </>
      )}
    </AppText>
  );
}

const useStyles = createStyleHook(colors => ({
  summary: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: colors.surfaceTint,
  },
}));
