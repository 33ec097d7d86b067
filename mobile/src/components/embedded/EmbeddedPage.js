import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { readAssetText } from "../../services/files/readAsset";
import { openPageChannel } from "../../services/pages/pageChannel";
import { PageFrame } from "./PageFrame";

// An old WebView that cannot parse the page says nothing at all.
const START_LIMIT_MS = 60_000;

/**
 * Runs a page from `mobile/generated` (`source` is its `require`) in a WebView, or a sandboxed frame in the browser.
 * `onReady` gets `{ call(method, params), sendFile(name, bytes) }`; `onFail` means that the page cannot run here.
 */
export function EmbeddedPage({ source, title, hidden = false, onReady, onFail, style }) {
  const frame = useRef(null);
  const [channel] = useState(() => openPageChannel((text) => frame.current?.post(text)));
  const [html, setHtml] = useState();
  const [started, setStarted] = useState(false);

  function fail() {
    channel.close();
    onFail();
  }
  const latestFail = useRef(fail);
  latestFail.current = fail;

  useEffect(() => {
    readAssetText(source).then(setHtml, () => latestFail.current());
    return channel.close;
  }, [source, channel]);

  useEffect(() => {
    if (started) return undefined;
    const timer = setTimeout(() => latestFail.current(), START_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [started]);

  function receive(text) {
    const message = JSON.parse(text);
    if (message.id) return channel.settle(message);
    setStarted(true);
    return message.ready ? onReady(channel.page) : fail();
  }

  return (
    <View style={hidden ? styles.hidden : style} aria-hidden={hidden}>
      {html && <PageFrame ref={frame} html={html} title={title} hidden={hidden} onText={receive} onCrash={fail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
