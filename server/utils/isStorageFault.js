import { BaseError } from "sequelize";

const DISK_FAULTS = new Set(["ENOSPC", "EDQUOT", "EROFS", "EIO", "EFBIG"]);

/** Whether the database or the disk failed, in which case the same request may succeed later. */
export const isStorageFault = (error) => error instanceof BaseError || DISK_FAULTS.has(error.code);
