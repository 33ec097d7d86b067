// What a browser opens: the app and the API's description.
import { existsSync } from "node:fs";
import path from "node:path";
import express, { Router } from "express";
import swaggerUi from "swagger-ui-express";
import { describeApi } from "../config/openapi.js";
import { ApiError } from "../utils/apiError.js";

// The build names these files by their content, so they never change.
const FINGERPRINTED = /[.-][0-9a-f]{32}\.\w+$/;

export function pageRoutes(appDir) {
  const router = Router();
  const setHeaders = (res, file) =>
    res.set("Cache-Control", FINGERPRINTED.test(file) ? "public, max-age=31536000, immutable" : "no-cache");
  let description;

  router.get("/", (_req, res) => res.redirect("/app/"));
  router.use("/app", express.static(appDir, { setHeaders }));
  // Every screen has an address of its own, all served by the one page.
  router.get("/app/{*screen}", (req, res, next) => {
    if (path.extname(req.path)) return next();
    if (!existsSync(path.join(appDir, "index.html"))) {
      throw new ApiError(404, "APP_NOT_BUILT", { message: "The app has not been built. Run: npm run build" });
    }
    res.set("Cache-Control", "no-cache").sendFile("index.html", { root: appDir });
  });

  router.get("/docs/openapi.json", (_req, res) => res.json((description ??= describeApi())));
  const swaggerOptions = { url: "/docs/openapi.json", validatorUrl: null };
  router.use(
    "/docs",
    swaggerUi.serveFiles(undefined, { swaggerOptions }),
    swaggerUi.setup(undefined, { swaggerOptions }),
  );
  return router;
}
