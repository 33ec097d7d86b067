export const adminProblems = {
  RATE_TOO_PRECISE: "A rate can have at most four decimals.",
  NAME_TAKEN: "This name is already in use. Choose another.",
};
