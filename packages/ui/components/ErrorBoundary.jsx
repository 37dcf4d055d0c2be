import { t } from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component } from "react";
import EmptyState from "./EmptyState";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/** Replaces a crashed tree with a restart button, which awaits `onReset` and mounts the tree again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = async () => {
    await this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen offlineMessage={null}>
        <ScrollContent>
          <EmptyState
            icon={CircleAlert}
            title={t("common:crash.title")}
            message={t("common:crash.message")}
            action={{
              label: t("common:crash.action"),
              onPress: this.handleReset,
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}
