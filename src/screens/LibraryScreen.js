import { useCallback, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import HelpButton, { APP_HELP } from "../components/shell/HelpButton";
import ActionBar from "../components/library/ActionBar";
import { RecordDateModal } from "../components/library/DateModal";
import EmptyList from "../components/library/EmptyList";
import LibraryFilters from "../components/library/LibraryFilters";
import RecordGrid from "../components/library/RecordGrid";
import { RecordMenu, SelectionBar } from "../components/library/RecordActions";
import Reminders from "../components/library/Reminders";
import ActionRow from "../components/ui/ActionRow";
import Button from "../components/ui/Button";
import Hint from "../components/ui/Hint";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import useImport from "../state/library/useImport";
import useLibrary, { UNFILTERED } from "../state/library/useLibrary";
import useAndroidBack from "../state/useAndroidBack";
import useTextScale from "../state/useTextScale";
import { colors, scaled, space, TARGET } from "../theme";
import { viewerOf } from "./routes";

const LIST_OF_VIEWER = { Measure: "photo", VideoViewer: "video" };
const WIDTH_FOR_WORDS = scaled(320);

/** People's pages say who has changed, so the way there has its name wherever the header has the room. */
function PeopleButton({ onPress }) {
  const named = useWindowDimensions().width / useTextScale() >= WIDTH_FOR_WORDS;
  const button = { label: "People", icon: "people-outline", onPress };
  return named ? (
    <Button {...button} size="compact" tone="neutral" style={styles.people} />
  ) : (
    <IconButton {...button} />
  );
}

export default function LibraryScreen({ navigation, route }) {
  const { filter, person, listIsEmpty, undatedCount, selection, ...library } = useLibrary();
  const { setFilter, showList, startSelecting, stopSelecting, toggle } = library;
  const { importMedia } = useImport();
  const [menuRecord, setMenuRecord] = useState(null);
  const [recordToDate, setRecordToDate] = useState(null);
  const [barHeight, setBarHeight] = useState(0);
  const { personId } = filter;
  const opens = (screen, params) => () => navigation.navigate(screen, params);
  const openRecord = useCallback((record) => navigation.navigate(...viewerOf(record)), [navigation]);

  useEffect(() => {
    if (route.params) setFilter({ ...UNFILTERED, ...(route.params.undated && { type: "photo" }), ...route.params });
  }, [route.params, setFilter]);
  // A video that was just recorded or imported must be there on the way back, whichever list was open before.
  useEffect(
    () => navigation.addListener("state", ({ data }) => showList(LIST_OF_VIEWER[data.state.routes[1]?.name])),
    [navigation, showList],
  );
  useAndroidBack(selection && stopSelecting);

  const mode = filter.type === "video" ? "video" : "photo";
  const waysToAdd = [
    { label: "Capture", icon: "camera", tone: "action", onPress: opens("Capture", { personId, mode }) },
    { label: "Import", icon: "images", onPress: () => importMedia({ fields: { personId } }) },
  ];
  const importSeveral = {
    label: "Import several",
    icon: "duplicate-outline",
    onPress: opens("ImportSeveral", { personId }),
  };
  const tools = [
    { label: "Visit", icon: "body", onPress: opens("NewVisit", { personId }) },
    { label: "Compare", icon: "git-compare", onPress: opens("Compare") },
    { label: "Export", icon: "share-outline", onPress: opens("Export", { personId }) },
  ];
  const headerActions = selection ? (
    <Button label="Done" size="compact" tone="plain" onPress={stopSelecting} />
  ) : (
    <>
      <PeopleButton onPress={opens("People")} />
      {listIsEmpty === false && <IconButton {...importSeveral} />}
      {listIsEmpty && <HelpButton help={APP_HELP} />}
      <IconButton label="Settings" icon="settings-outline" onPress={opens("Settings")} />
    </>
  );

  return (
    <Page
      wide
      back={false}
      scroll={false}
      title={selection ? `${selection.size} selected` : "Library"}
      actions={headerActions}
    >
      <LibraryFilters
        filter={filter}
        person={person}
        undatedCount={undatedCount}
        searchable={!listIsEmpty}
        onChange={setFilter}
        onProgress={!selection && opens("Person", { personId })}
      >
        {listIsEmpty === false && !selection && (
          <IconButton label="Select" icon="checkmark-circle-outline" onPress={startSelecting} />
        )}
      </LibraryFilters>
      {!selection &&
        (filter.undated ? <Hint style={styles.hint}>Tap one to set its date, or select several.</Hint> : <Reminders />)}
      <RecordGrid
        filter={filter}
        selection={selection}
        bottomGap={barHeight}
        onPress={selection ? toggle : filter.undated ? setRecordToDate : openRecord}
        onMenu={selection ? toggle : setMenuRecord}
        empty={
          listIsEmpty !== undefined && (
            <EmptyList
              type={filter.type}
              filtered={!listIsEmpty}
              actions={waysToAdd}
              onShowAll={() => setFilter(UNFILTERED)}
            >
              {filter.type === "photo" && (
                <>
                  <Button tone="neutral" label="Check my posture" icon="body" onPress={opens("SelfCheck")} />
                  <ActionRow>
                    <Button tone="plain" size="compact" {...importSeveral} icon={null} />
                    <Button tone="plain" size="compact" label="Restore backup" onPress={opens("Backup")} />
                  </ActionRow>
                </>
              )}
            </EmptyList>
          )
        }
      />
      {selection && (
        <SelectionBar records={[...selection.values()]} filter={filter} onDone={stopSelecting} onCover={setBarHeight} />
      )}
      {!selection && listIsEmpty !== undefined && (
        <ActionBar
          actions={listIsEmpty ? tools : [...waysToAdd, ...tools]}
          searching={Boolean(filter.search)}
          onCover={setBarHeight}
        />
      )}
      {menuRecord && <RecordMenu record={menuRecord} onClose={() => setMenuRecord(null)} />}
      {recordToDate && <RecordDateModal records={[recordToDate]} onClose={() => setRecordToDate(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  people: { paddingHorizontal: space.m, borderRadius: TARGET / 2, backgroundColor: colors.card },
  hint: { marginHorizontal: space.m, marginBottom: space.s },
});
