import { colors } from "../../theme";
import { messageFor } from "../../utils/errors";
import EmptyState from "./EmptyState";

/** An EmptyState for a screen that failed. It names the cause of `error`, unless it is given a `message`. */
export default function ErrorState({ error, message = messageFor(error), onBlack, ...rest }) {
  const color = onBlack ? colors.white : colors.danger;
  return <EmptyState icon="alert-circle" color={color} message={message} onBlack={onBlack} {...rest} />;
}
