import { useState } from "react";
import licences from "../../assets/licenses/all.json";
import Card from "../components/ui/Card";
import ChooserModal from "../components/ui/ChooserModal";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import Text from "../components/ui/Text";

export default function LicencesScreen() {
  const [open, setOpen] = useState(null);
  return (
    <Page title="Licences">
      <Card rows>
        {licences.parts.map((part) => (
          <Row key={part.name} title={part.name} subtitle={part.licence} onPress={() => setOpen(part)} />
        ))}
      </Card>
      {open && (
        <ChooserModal title={open.name} closeLabel="Done" onClose={() => setOpen(null)}>
          <Text variant="caption">{licences.texts[open.text]}</Text>
        </ChooserModal>
      )}
    </Page>
  );
}
