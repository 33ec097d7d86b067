/** An error as it is logged. Messages can quote stored values, so only the kind and the place are kept. */
export const describeFault = (error) =>
  [
    [error.name, error.parent?.code ?? error.code].filter(Boolean).join(" "),
    ...String(error.stack)
      .split("\n")
      .filter((line) => /^ +at /.test(line)),
  ].join("\n");
