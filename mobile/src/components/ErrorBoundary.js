import { Component } from "react";
import { t } from "../i18n";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { EmptyState } from "./States";

/** Keeps a fault in one screen from blanking the whole app. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen narrow>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t("shell.crashTitle")}
          message={t("shell.crashMessage")}
        >
          <Button label={t("common.retry")} onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
