import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import CardRow from '../../components/cards/CardRow';
import CardTitle from '../../components/cards/CardTitle';
import EmptyRow from '../../components/cards/EmptyRow';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import InUseRow from './InUseRow';
import QueuedRow from './QueuedRow';
import ReadyRow from './ReadyRow';

const ROW_ENTRANCE = FadeIn.duration(ANIMATION_DURATION_MS);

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
        <Animated.View entering={ROW_ENTRANCE}>
          {item.type === 'empty' && <EmptyRow message={item.emptyMessage} />}
          {item.type === 'ready' && (
            <ReadyRow sets={item.sets} columnCount={item.columnCount} />
          )}
          {item.type === 'inUse' && <InUseRow batterySet={item.batterySet} />}
          {item.type === 'queued' && <QueuedRow batterySet={item.batterySet} />}
        </Animated.View>
      </CardRow>
    </View>
  );
}

export default memo(RotationListItem);

const styles = StyleSheet.create({
  title: { ...CONTENT_COLUMN, paddingTop: SPACING.md },
  row: CONTENT_COLUMN,
});
