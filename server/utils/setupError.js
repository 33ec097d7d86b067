/** Something that whoever runs the server must put right. Commands print its message without a stack. */
export class SetupError extends Error {}
