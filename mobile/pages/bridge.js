// An embedded page's end of the line to the app; `services/pages/pageChannel.js` is the other.
// A page's scripts are inlined one by one and cannot import each other, hence the global.
const files = new Map();
let methods;

const send = (message) =>
  window.ReactNativeWebView
    ? window.ReactNativeWebView.postMessage(JSON.stringify(message))
    : window.parent.postMessage(JSON.stringify(message), "*");

const decode = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

function receiveChunk({ name, size, offset, base64 }) {
  if (offset === 0) files.set(name, new Uint8Array(size));
  files.get(name).set(decode(base64), offset);
}

async function answer({ data }) {
  const { id, method, params } = JSON.parse(data);
  try {
    send({ id, result: await methods[method](params) });
  } catch (error) {
    send({ id, error: { name: error.name, message: error.message } });
  }
}

window.addEventListener("error", () => methods || send({ ready: false }));

window.bridge = {
  decode,
  /** Tells the app that the page is ready to answer these methods. */
  serve(pageMethods) {
    methods = { ...pageMethods, receiveChunk };
    // Android's WebView delivers messages on the document; iOS and browsers on the window.
    for (const target of [document, window]) target.addEventListener("message", answer);
    send({ ready: true });
  },
  /** The bytes that the app sent under this name. They are handed over once. */
  takeFile(name) {
    const bytes = files.get(name);
    files.delete(name);
    return bytes;
  },
};
