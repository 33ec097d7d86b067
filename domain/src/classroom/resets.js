export const RESET_UNDO_DAYS = 7;
