export const identityProblems = {
  KYC_NEEDS_CONSENT: "Ask for her consent and tick the box before running eKYC.",
  KYC_OFFLINE: "eKYC needs the server. Try again when you are online; no attempt was used.",
  KYC_OTHER_NUMBER: "This is not the number on her record. Check her card, or change the number in her details.",
  KYC_COUNT_LOWERED: "Only a supervisor can reset the count of failed eKYC attempts.",
  KYC_ATTEMPTS_USED: "After 3 failed eKYC attempts a member stays unverified until a supervisor resets the count.",
  FACE_RESULT_DISAGREES: "A face match passes with a score of 0.80 or more, and fails below it.",
  FACE_ENGINE_FAILED:
    "The face match could not run on this device. Try again, or update Android System WebView or the browser.",
};
