import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { usePageStyle } from '../../hooks/useLayout';
import CardRow from './CardRow';
import CardTitle from './CardTitle';
import EmptyRow from './EmptyRow';

/** A page that is one virtualized card of `items`, below an optional `header`. */
export default function CardList({
  icon,
  title,
  items,
  renderRow,
  emptyMessage,
  header,
}) {
  const pageStyle = usePageStyle();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <CardRow isLast={index === items.length - 1}>{renderRow(item)}</CardRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <CardTitle icon={icon} title={title} count={items.length} />
        </View>
      }
      ListEmptyComponent={
        <CardRow isLast>
          <EmptyRow message={emptyMessage} />
        </CardRow>
      }
      contentContainerStyle={pageStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
