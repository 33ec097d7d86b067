// Serves a classroom's network from a laptop.
import "dotenv/config";
import path from "node:path";
import Joi from "joi";
import { toString as drawCode } from "qrcode";
import { EVERY_NETWORK, startClassroom } from "./classroom/startClassroom.js";
import { optionsFrom } from "./config/config.js";
import { runCommand, serve } from "./serve.js";
import { SetupError } from "./utils/setupError.js";

const environment = Joi.object({
  HTTPS_PORT: Joi.number().port().empty("").default(4443),
  TLS_CERT: Joi.string().empty(""),
  TLS_KEY: Joi.string().empty(""),
  TLS_NAME: Joi.string().hostname().empty(""),
})
  .and("TLS_CERT", "TLS_KEY")
  .label("The environment")
  .unknown();

function classroomOptions(env) {
  const { value, error } = environment.validate({ ...env }, { errors: { wrap: { label: false } } });
  if (error) throw new SetupError(error.message);
  return {
    ...optionsFrom({ ...env, HOST: env.HOST || EVERY_NETWORK }, path.resolve(import.meta.dirname, "../data")),
    httpsPort: value.HTTPS_PORT,
    tls: value.TLS_CERT && { certFile: value.TLS_CERT, keyFile: value.TLS_KEY, name: value.TLS_NAME },
  };
}

await runCommand(async () => {
  const { ctx } = await serve(classroomOptions(process.env), startClassroom);
  const { joinUrl, serverUrl, otherAddresses } = ctx.room;
  console.log(`\n${await drawCode(joinUrl, { type: "terminal", small: true })}`);
  console.log(`Phones' browsers: scan the code, or open ${joinUrl}`);
  console.log(`The installed app: enter the server address ${serverUrl}`);
  if (otherAddresses.length > 0)
    console.log(`If phones cannot connect, set HOST to one of: ${otherAddresses.join(", ")}`);
});
