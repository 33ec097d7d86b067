/** One broken rule. `params` fill the code's message; `field` places it by an input. */
export const problem = (code, field, params) => ({ code, field, params });

/** Thrown when the rules refuse a write. */
export class Refusal extends Error {
  constructor(problems) {
    super(problems[0].code);
    this.name = "Refusal";
    this.code = problems[0].code;
    this.problems = problems;
  }
}

export const refusal = (code, field, params) => new Refusal([problem(code, field, params)]);
