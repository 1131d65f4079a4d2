import { Component } from "react";
import { colors } from "../../theme";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Page from "../ui/Page";

/** Keeps a fault in one screen from taking the app down with it. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Page back={false} scroll={false}>
        <EmptyState
          icon="alert-circle"
          color={colors.danger}
          title="This screen stopped working"
          message="Everything that you saved is still on this device."
        >
          <Button label="Back to Library" onPress={() => navigation.reset({ routes: [{ name: "Library" }] })} />
          <Button label="Try again" tone="neutral" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </Page>
    );
  }
}
