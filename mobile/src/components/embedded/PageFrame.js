import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

export function PageFrame({ ref, html, title, onText, onCrash }) {
  const webView = useRef(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);
  return (
    <WebView
      ref={webView}
      accessibilityLabel={title}
      source={{ html }}
      // An address outside the whitelist would open in the browser; this way it opens nowhere.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => onText(nativeEvent.data)}
      onError={onCrash}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      nestedScrollEnabled
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: "transparent" } });
