import { useCallback, useState } from "react";
import LibraryFilters from "../components/library/LibraryFilters";
import RecordGrid from "../components/library/RecordGrid";
import ActionRow from "../components/ui/ActionRow";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";
import { useApp } from "../state/AppContext";
import useLock from "../state/lock/useLock";
import useStored from "../state/useStored";
import { viewerOf } from "./routes";

const TYPES = ["photo", "video", "image"];

async function readClient(storage, id) {
  const counts = await Promise.all(TYPES.map((type) => storage.library.count({ type })));
  return { person: await storage.people.get(id), types: TYPES.filter((type, at) => type === "photo" || counts[at]) };
}

/** The first screen while the app is shown to a client: their own pictures, and the owner's way out. */
export default function ClientScreen({ navigation }) {
  const { clientId: personId } = useApp();
  const stopShowing = useLock((lock) => lock.stopShowing);
  const [filter, setFilter] = useState({ type: "photo" });
  const { data: { person, types = [] } = {} } = useStored((storage) => readClient(storage, personId));
  const open = useCallback((record) => navigation.navigate(...viewerOf(record)), [navigation]);

  const footer = person && (
    <ActionRow>
      <Button label="Compare" icon="git-compare" tone="neutral" onPress={() => navigation.navigate("Compare")} />
      <Button label="Progress" icon="trending-up" onPress={() => navigation.navigate("Person", { personId })} />
    </ActionRow>
  );
  return (
    <Page
      wide
      back={false}
      scroll={false}
      title={person?.name}
      subtitle="Only your records"
      actions={<Button label="Unlock" icon="lock-closed" size="compact" tone="neutral" onPress={stopShowing} />}
      footer={footer}
    >
      <LibraryFilters filter={filter} types={types} searchable={false} onChange={setFilter} />
      <RecordGrid
        filter={filter}
        onPress={open}
        onMenu={open}
        empty={<EmptyState icon="images" title="No photos yet" message="They will be here after your first visit." />}
      />
    </Page>
  );
}
