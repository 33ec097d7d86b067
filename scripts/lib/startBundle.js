import { createContext, runInContext } from "node:vm";

// How Metro compiles `import()`: the target's place in the module's list of dependencies, then `paths`.
const LAZY_IMPORT = /_dependencyMap\d*\[(\d+)\], _dependencyMap\d*\.paths/g;

/** Answers any property, call or `new` with itself, apart from what is `known`. */
function catchAll(known = {}) {
  return new Proxy(function () {}, {
    get(_target, key) {
      if (Object.hasOwn(known, key)) return known[key];
      if (key === Symbol.toPrimitive) return () => "";
      if (key === Symbol.iterator) return () => [].values();
      return key === "then" || typeof key === "symbol" ? undefined : catchAll(known);
    },
    apply: () => catchAll(known),
    construct: () => catchAll(known),
  });
}

/** What a phone puts in the global scope before it runs a bundle. */
function phoneGlobals() {
  // A release build has neither the development launcher nor a manifest from an update.
  const native = catchAll({ EXDevLauncher: null, manifestString: undefined, manifest: undefined });
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: native,
    nativeFabricUIManager: native,
    __turboModuleProxy: native,
    expo: native,
    SkiaApi: native,
    SkiaViewApi: native,
    __workletsModuleProxy: native,
    __reanimatedModuleProxy: native,
    // Built into Hermes.
    TextEncoder,
    atob,
    btoa,
    setTimeout() {},
    clearTimeout() {},
    setInterval() {},
    clearInterval() {},
    requestAnimationFrame() {},
  };
}

function rethrow(error) {
  throw error;
}

/** Runs a Metro bundle and its lazy imports. Throws what any module throws, or if no root component is registered. */
export function startBundle(code, platform) {
  const lazyModules = new Set();
  const errorUtils = catchAll({ reportFatalError: rethrow });
  let define;
  const phone = createContext({
    ...phoneGlobals(),
    // React Native's own handler would pass a module's error to the phone, and carry on.
    get ErrorUtils() {
      return errorUtils;
    },
    set ErrorUtils(_own) {},
    set __d(metroDefine) {
      define = metroDefine;
    },
    get __d() {
      return (factory, id, dependencies) => {
        for (const [, place] of String(factory).matchAll(LAZY_IMPORT)) lazyModules.add(dependencies[place]);
        define(factory, id, dependencies);
      };
    },
  });

  runInContext(code, phone, { filename: `${platform}.js`, displayErrors: false });
  if (!phone.RN$AppRegistry?.getAppKeys().includes("main")) throw new Error("No root component is registered.");
  if (lazyModules.size === 0) throw new Error("No lazy import was found: Metro may now compile them another way.");
  for (const id of lazyModules) phone.__r(id);
  return { lazyImports: lazyModules.size };
}
