export const useFormDraft = () => ({ restored: false, forget() {}, discard() {} });
