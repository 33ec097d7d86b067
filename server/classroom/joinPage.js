// The page that the QR code opens. It is served over plain HTTP, since the phone does not trust the laptop yet.

const STEPS = [
  {
    language: "en",
    title: "Join the class",
    download: "1. Download the classroom certificate",
    trust: "2. Trust it, once",
    android: "Android: in Settings, search for “CA certificate”, choose Install anyway, and pick the downloaded file.",
    iphone:
      "iPhone: in Settings, open Profile Downloaded and install it. Then switch it on under General, About, Certificate Trust Settings.",
    open: "3. Open the app",
    skip: "Or open it without the certificate. It then needs the Wi-Fi each time that it starts.",
  },
  {
    language: "hi",
    title: "कक्षा से जुड़ें",
    download: "1. कक्षा का सर्टिफ़िकेट डाउनलोड करें",
    trust: "2. एक बार उस पर भरोसा जताएँ",
    android: "Android: सेटिंग में “CA certificate” खोजें, Install anyway चुनें, और डाउनलोड की गई फ़ाइल चुनें।",
    iphone:
      "iPhone: सेटिंग में Profile Downloaded खोलकर इंस्टॉल करें। फिर General, About, Certificate Trust Settings में उसे चालू करें।",
    open: "3. ऐप खोलें",
    skip: "या बिना सर्टिफ़िकेट के खोलें। तब हर बार शुरू करने के लिए वाई-फ़ाई चाहिए होगा।",
  },
];

const STYLE = `
body { margin: 0; padding: 16px; font: 16px/1.5 system-ui, sans-serif; color: #111827; background: #eef2ff }
section { max-width: 420px; margin: 0 auto 16px; padding: 16px; border-radius: 16px; background: #fff }
h1, h2 { margin: 0 0 12px } h1 { font-size: 22px } h2 { font-size: 16px }
a { color: #1d4ed8 }
.button { display: block; margin: 12px 0; padding: 12px; border-radius: 999px; text-align: center; font-weight: 600;
  text-decoration: none; color: #fff; background: #2563eb }`;

const section = (appUrl, words) => `<section lang="${words.language}"><h1>${words.title}</h1>
<a class="button" href="/join/classroom.crt">${words.download}</a>
<h2>${words.trust}</h2><p>${words.android}</p><p>${words.iphone}</p>
<a class="button" href="${appUrl}">${words.open}</a>
<p><a href="/app/">${words.skip}</a></p></section>`;

export const joinPage = (appUrl) => `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${STEPS[0].title}</title><style>${STYLE}</style>
<main>${STEPS.map((words) => section(appUrl, words)).join("")}</main></html>`;
