import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import IconTile from '../../components/base/IconTile';
import Card from '../../components/cards/Card';
import RowText from '../../components/cards/RowText';
import SwitchRow from '../../components/controls/SwitchRow';
import MahField from '../../components/form/MahField';
import Grid from '../../components/layout/Grid';
import { ROW_LAYOUT, SPACING } from '../../constants/layout';
import { getCellFieldName } from './cellFieldName';
import ReadingsSummary from './ReadingsSummary';

export default function ReadingsCard({ form, hasSwitch, previousMahByCell }) {
  const { field } = useController({
    control: form.control,
    name: 'hasReadings',
  });
  const cellCount = previousMahByCell.length;

  return (
    <Card>
      {hasSwitch ? (
        <SwitchRow
          label="Add readings"
          isOn={field.value}
          onChange={field.onChange}
          style={ROW_LAYOUT}
        >
          <IconTile name="gauge" />
          <RowText
            title="Add readings"
            subtitle="Leave any cell blank to skip it"
          />
        </SwitchRow>
      ) : (
        <View style={ROW_LAYOUT}>
          <IconTile name="gauge" />
          <RowText
            title="Readings"
            titleRole="heading"
            subtitle="Clear a cell to delete its reading"
          />
        </View>
      )}
      {field.value && (
        <>
          <View style={styles.fields}>
            <Grid>
              {previousMahByCell.map((previousMah, offset) => (
                <MahField
                  key={offset}
                  form={form}
                  name={getCellFieldName(offset)}
                  nextName={
                    offset + 1 < cellCount
                      ? getCellFieldName(offset + 1)
                      : undefined
                  }
                  label={`Cell ${offset + 1}`}
                  hint={
                    previousMah === null
                      ? undefined
                      : `Last time ${previousMah}`
                  }
                  autoFocus={hasSwitch && offset === 0}
                />
              ))}
            </Grid>
          </View>
          <ReadingsSummary form={form} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.md, paddingTop: SPACING.xs },
});
