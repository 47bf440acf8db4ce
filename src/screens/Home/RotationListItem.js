import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CardRow from '../../components/cards/CardRow';
import CardTitle from '../../components/cards/CardTitle';
import EmptyRow from '../../components/cards/EmptyRow';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import InUseRow from './InUseRow';
import QueuedRow from './QueuedRow';
import ReadyRow from './ReadyRow';

function RotationListItem({ item }) {
  if (item.type === 'title') {
    return (
      <View style={styles.title}>
        <CardTitle
          icon={item.section.icon}
          title={item.section.title}
          count={item.count}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <CardRow isLast={item.isLast}>
        {item.type === 'empty' && <EmptyRow message={item.emptyMessage} />}
        {item.type === 'ready' && (
          <ReadyRow sets={item.sets} columnCount={item.columnCount} />
        )}
        {item.type === 'inUse' && <InUseRow batterySet={item.batterySet} />}
        {item.type === 'queued' && <QueuedRow batterySet={item.batterySet} />}
      </CardRow>
    </View>
  );
}

// Queries return new objects after every action, so props are compared by value.
export default memo(RotationListItem, isDeepEqual);

const styles = StyleSheet.create({
  title: { ...CONTENT_COLUMN, paddingTop: SPACING.md },
  row: CONTENT_COLUMN,
});
