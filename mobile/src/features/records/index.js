export { localValues } from "../../services/device";
export * from "./CboGate";
export * from "./records";
export * from "./SyncMark";
export * from "./useDraft";
export * from "./useLiveQuery";
export * from "./useRemoteQuery";
