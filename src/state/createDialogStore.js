import throttle from "lodash/throttle";
import { createStore } from "zustand";
import { colors } from "../theme";
import { CancelledError, messageFor } from "../utils/errors";

// Drawing progress takes the thread from the work itself.
const PROGRESS_EVERY_MS = 250;

/** Dialogs as promises. One that is dismissed gives undefined. */
export default function createDialogStore() {
  let lastId = 0;

  return createStore((set) => {
    function show(kind, props) {
      const id = ++lastId;
      const edit = (change) => set(({ open }) => ({ open: change(open) }));
      edit((open) => [...open, { id, kind, props }]);
      return {
        update: (patch) =>
          edit((open) => open.map((one) => (one.id === id ? { ...one, props: { ...one.props, ...patch } } : one))),
        close: () => edit((open) => open.filter((one) => one.id !== id)),
      };
    }

    const answerTo = (kind) => (props) =>
      new Promise((resolve) => {
        const dialog = show(kind, {
          ...props,
          onAnswer(answer) {
            dialog.close();
            resolve(answer);
          },
        });
      });

    /** `buttons` are Button props, each with the `value` that it answers. */
    const ask = answerTo("question");

    const alert = (props) => ask({ icon: "information-circle", ...props, buttons: [{ label: "OK" }] });

    const showError = (title, error) =>
      alert({ icon: "alert-circle", color: colors.danger, title, message: messageFor(error) });

    async function confirm({ confirmLabel, cancelLabel = "Cancel", danger, ...props }) {
      const look = danger ? { icon: "warning", color: colors.danger } : { icon: "help-circle" };
      const buttons = [
        { label: confirmLabel, tone: danger ? "danger" : "action", value: true },
        { label: cancelLabel, tone: "neutral" },
      ];
      return Boolean(await ask({ ...look, ...props, buttons }));
    }

    /** Runs `task` behind the `busy` title, if any. Gives its result, or undefined once cancelled or failed. */
    async function run({ busy, failure, cancellable }, task) {
      const controller = new AbortController();
      const cancel = () => {
        controller.abort();
        dialog.update({ title: "Cancelling", onCancel: undefined });
      };
      const dialog = busy ? show("busy", { title: busy, onCancel: cancellable ? cancel : undefined }) : null;
      const onProgress = throttle((progress, message) => dialog?.update({ progress, message }), PROGRESS_EVERY_MS);
      try {
        return await task({ signal: controller.signal, onProgress });
      } catch (error) {
        if (!(error instanceof CancelledError)) showError(failure, error);
        return undefined;
      } finally {
        onProgress.cancel();
        dialog?.close();
      }
    }

    return {
      open: [],
      shownToast: null,
      actions: {
        ask,
        alert,
        confirm,
        confirmDiscard: () =>
          confirm({
            title: "Discard what you typed?",
            confirmLabel: "Discard",
            cancelLabel: "Keep editing",
            danger: true,
          }),
        showError,
        run,
        /** `options` are ChooserCard props, each with the `value` that it answers. */
        choose: answerTo("options"),
        prompt: answerTo("prompt"),
        /** Takes the props of TypedReadingModal. */
        typeReading: answerTo("typed"),
        askHeight: answerTo("height"),
        /** Takes the props of LengthModal. */
        askLength: answerTo("length"),
        password: answerTo("password"),
        toast: (text) => set({ shownToast: { text } }),
      },
    };
  });
}
