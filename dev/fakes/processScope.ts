import type { Services } from "../../src/services/services";
import { createPendingPromise } from "./workTracker";

export type SystemServices = Omit<Services, "assetSource">;

/** The services as one app process sees them. */
export interface ProcessScope {
  services: SystemServices;
  /** Removes the process's timers, listeners and connections. None of its calls returns. */
  kill(): void;
}

export function createProcessScope(systemServices: SystemServices): ProcessScope {
  const cleanupFunctions = new Set<() => void>();
  let isAlive = true;

  function registerCleanup(cleanUp: () => void): () => void {
    cleanupFunctions.add(cleanUp);
    return () => {
      cleanupFunctions.delete(cleanUp);
      cleanUp();
    };
  }

  /** A method returns a promise, a function that cancels a timer or a listener, or a value. */
  function scopeResult(result: unknown): unknown {
    if (result instanceof Promise) {
      return result.finally(() => (isAlive ? undefined : createPendingPromise()));
    }
    return typeof result === "function" ? registerCleanup(result as () => void) : result;
  }

  /** Methods are looked up on each call, so a test can spy on the system's service at any time. */
  function scopeService<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]) => {
      if (typeof member !== "function") return [name, member];
      const callMethod = (...args: unknown[]): unknown => {
        if (!isAlive) return createPendingPromise();
        const method = Reflect.get(service, name) as (...args: unknown[]) => unknown;
        return scopeResult(method(...args));
      };
      return [name, callMethod];
    });
    return Object.fromEntries(entries) as Service;
  }

  const { clock, graphics, sql, ...otherServices } = systemServices;
  const scopedServices = Object.fromEntries(
    Object.entries(otherServices).map(([name, service]) => [name, scopeService(service)]),
  ) as typeof otherServices;

  return {
    services: {
      ...scopedServices,
      graphics,
      clock: {
        now: () => clock.now(),
        setTimeout(callback, delayMs) {
          if (!isAlive) return () => {};
          const cancel = registerCleanup(
            clock.setTimeout(() => {
              cancel();
              callback();
            }, delayMs),
          );
          return cancel;
        },
      },
      sql: {
        ...scopeService(sql),
        open(databaseName) {
          const connection = sql.open(databaseName);
          return { ...connection, close: registerCleanup(() => connection.close()) };
        },
      },
    },
    kill() {
      isAlive = false;
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      cleanupFunctions.clear();
    },
  };
}
