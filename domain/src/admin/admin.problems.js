export const adminProblems = {
  RATE_TOO_PRECISE: "A rate can have at most four decimals.",
  NAME_TAKEN: "This name is already in use. Choose another.",
  PLACE_ROW_GAP:
    "Row {{line}} lacks a name. Fill in each from the state down, also in merged cells, or delete the row.",
  PLACE_ROW_NAME: "Row {{line}} has a name that is too long or cannot be stored. Type it again.",
  PLACE_PARENT_RETIRED: "{{name}} is retired. Put it back in use first.",
  PLACE_HOLDS_PLACES: "Retire the places within this one first.",
  PLACE_IN_VILLAGE: "A village has no places within it.",
  BLOCK_HAS_USERS: "People still work in this block. Move or deactivate them first.",
};
