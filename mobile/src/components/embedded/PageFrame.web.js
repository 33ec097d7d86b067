// The page goes in `srcDoc` because the service worker cannot serve a sandboxed frame's address offline.
import { useImperativeHandle, useLayoutEffect, useRef } from "react";

const FILL = { position: "absolute", width: "100%", height: "100%", border: 0 };

export function PageFrame({ ref, html, title, hidden, onText }) {
  const frame = useRef(null);
  // A sandboxed frame has no origin to name.
  useImperativeHandle(ref, () => ({ post: (text) => frame.current?.contentWindow.postMessage(text, "*") }), []);
  useLayoutEffect(() => {
    const listen = ({ source, data }) => source === frame.current?.contentWindow && onText(data);
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, [onText]);
  return (
    <iframe ref={frame} title={title} sandbox="allow-scripts" srcDoc={html} tabIndex={hidden ? -1 : 0} style={FILL} />
  );
}
