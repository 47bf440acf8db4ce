import { StyleSheet } from 'react-native';
import Badge from '../../components/base/Badge';
import Card from '../../components/cards/Card';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import SetSummary from '../../components/sets/SetSummary';
import { CHIP_SIZES, SPACING } from '../../constants/layout';
import { MAX_TEXT_LENGTHS } from '../../domain/model';
import { formatMah, formatSetSize } from '../../utils/formatNumbers';
import { hasLongText } from '../../utils/textLength';
import { getCellFieldName } from './cellFieldName';
import ChargedAtField from './ChargedAtField';
import ReadingsCard from './ReadingsCard';

/** `onSubmit` receives the validated { chargedAt, mahByCell, note }. */
export default function ChargeForm({ title, chargeForm, onSubmit, children }) {
  const { form, batterySet, hasSavedReadings, position } = chargeForm;
  const cellFieldNames = position.previousMahByCell.map((_, offset) =>
    getCellFieldName(offset),
  );

  return (
    <FormScreen
      title={title}
      form={form}
      fieldNames={['chargedAt', ...cellFieldNames, 'note']}
      onSubmit={onSubmit}
    >
      <Card style={styles.setCard}>
        <AdaptiveRow
          accessory={<Badge label={`Cycle ${position.cycleNumber}`} />}
          isContentWide={hasLongText(batterySet)}
          indent={CHIP_SIZES.card + SPACING.md}
        >
          <SetSummary
            batterySet={batterySet}
            chipSize={CHIP_SIZES.card}
            subtitle={`${formatSetSize(batterySet)} · rated ${formatMah(batterySet.ratedMah)}`}
          />
        </AdaptiveRow>
      </Card>
      <ChargedAtField form={form} />
      <ReadingsCard
        form={form}
        hasSwitch={!hasSavedReadings}
        previousMahByCell={position.previousMahByCell}
      />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        multiline
        maxCharacters={MAX_TEXT_LENGTHS.note}
      />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  setCard: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
