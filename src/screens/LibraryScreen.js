import { useCallback, useEffect, useState } from "react";
import ActionBar from "../components/library/ActionBar";
import EmptyList from "../components/library/EmptyList";
import LibraryFilters from "../components/library/LibraryFilters";
import RecordGrid from "../components/library/RecordGrid";
import RecordMenu from "../components/library/RecordMenu";
import Reminders from "../components/library/Reminders";
import SelectionBar from "../components/library/SelectionBar";
import Button from "../components/ui/Button";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import useImport from "../state/library/useImport";
import useLibrary from "../state/library/useLibrary";
import useAndroidBack from "../state/useAndroidBack";

const VIEWERS = {
  photo: (mediaId) => ["Measure", { mediaId }],
  video: (mediaId) => ["VideoViewer", { mediaId }],
  image: (imageId) => ["ImageViewer", { imageId }],
};

export default function LibraryScreen({ navigation, route }) {
  const { filter, person, listIsEmpty, selection, setFilter, startSelecting, stopSelecting, toggle } = useLibrary();
  const { importMedia } = useImport();
  const [menuRecord, setMenuRecord] = useState(null);
  const [barHeight, setBarHeight] = useState(0);
  const { personId } = filter;
  const opens = (screen, params) => () => navigation.navigate(screen, params);
  const openRecord = useCallback(({ type, id }) => navigation.navigate(...VIEWERS[type](id)), [navigation]);

  useEffect(() => {
    if (route.params) setFilter({ personId: route.params.personId, search: "" });
  }, [route.params, setFilter]);
  useAndroidBack(selection && stopSelecting);

  const waysToAdd = [
    { label: "Capture", icon: "camera", tone: "action", onPress: opens("Capture", { personId }) },
    { label: "Import", icon: "images", onPress: () => importMedia({ fields: { personId } }) },
  ];
  const tools = [
    { label: "Visit", icon: "body", onPress: opens("Visit", { personId }) },
    { label: "Compare", icon: "git-compare", onPress: opens("Compare") },
    { label: "Export", icon: "share-outline", onPress: opens("Export", { personId }) },
  ];
  const headerActions = selection ? (
    <Button label="Done" size="compact" tone="plain" onPress={stopSelecting} />
  ) : (
    <>
      {listIsEmpty === false && <IconButton label="Select" icon="checkmark-circle-outline" onPress={startSelecting} />}
      <IconButton label="People" icon="people-outline" onPress={opens("People")} />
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
      <LibraryFilters filter={filter} person={person} searchable={!listIsEmpty} onChange={setFilter} />
      {!selection && <Reminders />}
      <RecordGrid
        filter={filter}
        selection={selection}
        bottomGap={barHeight}
        onPress={selection ? toggle : openRecord}
        onMenu={selection ? toggle : setMenuRecord}
        empty={
          listIsEmpty !== undefined && (
            <EmptyList
              type={filter.type}
              filtered={!listIsEmpty}
              actions={waysToAdd}
              onShowAll={() => setFilter({ personId: undefined, search: "" })}
            />
          )
        }
      />
      {selection && <SelectionBar records={[...selection.values()]} onDone={stopSelecting} onCover={setBarHeight} />}
      {!selection && listIsEmpty !== undefined && (
        <ActionBar
          actions={listIsEmpty ? tools : [...waysToAdd, ...tools]}
          searching={Boolean(filter.search)}
          onCover={setBarHeight}
        />
      )}
      {menuRecord && <RecordMenu record={menuRecord} onClose={() => setMenuRecord(null)} />}
    </Page>
  );
}
