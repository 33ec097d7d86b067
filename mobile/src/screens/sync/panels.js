import { UploadsPanel } from "../documents/UploadsPanel";

/** Cards that other areas show on the Sync tab, under its status. */
export const SYNC_PANELS = [UploadsPanel];
