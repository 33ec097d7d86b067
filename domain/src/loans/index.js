export { lenderOf, loanHome } from "./lender.js";
export { amountDue, payoff } from "./loanAccount.js";
export { datedSchedule } from "./loanPosition.js";
export { buildSchedule } from "./schedule.js";
export * from "./splitPayment.js";
