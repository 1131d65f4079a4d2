import { Component } from "react";
import Button from "../ui/Button";
import ErrorState from "../ui/ErrorState";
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
        <ErrorState title="This screen stopped working" message="Everything that you saved is still on this device.">
          <Button label="Back to Library" onPress={() => navigation.reset({ routes: [{ name: "Library" }] })} />
          <Button label="Try again" tone="neutral" onPress={() => this.setState({ crashed: false })} />
        </ErrorState>
      </Page>
    );
  }
}
