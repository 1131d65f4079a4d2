import { useApp } from "../../state/AppContext";
import useStored from "../../state/useStored";
import { findMe, useAsMe } from "../../state/visits/me";
import PersonPickerModal from "../people/PersonPickerModal";
import ChooserCard from "../ui/ChooserCard";

/** Asks whom a visit is of, with the phone's owner first. Takes the props of PersonPickerModal. */
export default function WhoModal(props) {
  const app = useApp();
  const asMe = useAsMe();
  const { data: me, loading } = useStored(() => findMe(app));
  return (
    <PersonPickerModal visible={!loading} hiddenId={me?.id} {...props}>
      <ChooserCard
        icon="person-circle"
        title="Me"
        selected={Boolean(me) && me.id === props.selectedId}
        onPress={() => asMe(props.onChoose)}
      />
    </PersonPickerModal>
  );
}
