import "dotenv/config";
import path from "node:path";
import { optionsFrom } from "./config/config.js";
import { runCommand, serve } from "./serve.js";

await runCommand(() => serve(optionsFrom(process.env, path.resolve(import.meta.dirname, "../data"))));
