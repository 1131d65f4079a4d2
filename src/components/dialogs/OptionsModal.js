import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";

export default function OptionsModal({ options, onAnswer, children, ...chooser }) {
  return (
    <ChooserModal {...chooser} onClose={() => onAnswer(undefined)}>
      {options.map(({ value, ...card }, index) => (
        <ChooserCard key={index} {...card} onPress={() => onAnswer(value)} />
      ))}
      {children}
    </ChooserModal>
  );
}
