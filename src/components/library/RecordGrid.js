import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useApp } from "../../state/AppContext";
import { useRecordWindow } from "../../state/library/useLibrary";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, textScales } from "../../theme";
import ErrorState from "../ui/ErrorState";
import RecordTile, { captionHeight } from "./RecordTile";

const GAP = space.s;
const MARGIN = space.m;

function useGrid() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = width - left - right - 2 * MARGIN + GAP;
  const textScale = useTextScale();
  const caption = captionHeight(useTextScale(textScales.table));
  const columns = Math.max(2, Math.floor(room / (scaled(112) * textScale)));
  const tileWidth = room / columns - GAP;
  const tile = { width: tileWidth, height: Math.round((tileWidth * 4) / 3) + caption };
  const rowHeight = tile.height + GAP;
  return { columns, tile, rowHeight, visibleRows: Math.ceil(height / rowHeight) };
}

/** One of the Library's lists, newest first. `empty` stands in for a list with nothing in it. */
export default function RecordGrid({ filter, selection, bottomGap, empty, onPress, onMenu }) {
  const { columns, tile, rowHeight, visibleRows } = useGrid();
  const { clientId } = useApp();
  const [scroll, setScroll] = useState({ filter, row: 0 });
  const focus = scroll.filter === filter ? scroll.row * columns : 0;
  const { error, shown, length, recordAt } = useRecordWindow(filter, focus, (visibleRows + 1) * columns);

  // A new search starts at the top, and keeps the tiles that still match.
  const list = useRef(null);
  const shownKey = JSON.stringify(shown);
  useLayoutEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [shownKey]);

  if (error) {
    return <ErrorState title="Could not read the list" error={error} />;
  }
  if (!shown) return null;
  if (length === 0) return <View style={[styles.empty, { paddingBottom: bottomGap }]}>{empty}</View>;

  function follow({ nativeEvent }) {
    const row = Math.max(0, Math.floor(nativeEvent.contentOffset.y / rowHeight));
    if (row * columns !== focus) setScroll({ filter, row });
  }

  function renderTile(index) {
    const record = recordAt(index);
    if (!record) return <View key={index} style={[styles.waiting, tile]} />;
    const selected = selection?.has(record.id);
    return (
      <RecordTile
        key={record.id}
        record={record}
        size={tile}
        named={!(shown.personId || clientId)}
        selected={selected}
        onPress={onPress}
        onMenu={onMenu}
      />
    );
  }

  return (
    <VirtualizedList
      ref={list}
      testID="records"
      data={length}
      getItemCount={() => Math.ceil(length / columns)}
      getItem={(_, row) => row * columns}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      keyExtractor={String}
      renderItem={({ item: first }) => (
        <View style={styles.row}>
          {Array.from({ length: Math.min(columns, length - first) }, (_, column) => renderTile(first + column))}
        </View>
      )}
      initialNumToRender={visibleRows}
      windowSize={3}
      onScroll={follow}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom: bottomGap }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1 },
  row: { flexDirection: "row", gap: GAP, paddingBottom: GAP },
  waiting: { borderRadius: radius.tile, backgroundColor: colors.track },
});
