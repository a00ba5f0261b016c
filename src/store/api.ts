import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import { getErrorMessage } from "../domain/errors";
import { logFailure } from "../services/logger";
import { CHANGE_TOPICS } from "../storage/changes";
import type { Runtime } from "./runtime";

type Read = (runtime: Runtime) => unknown;

const runRead: BaseQueryFn<Read, unknown, { message: string }> = async (
  read,
  { endpoint, extra },
) => {
  try {
    return { data: await read(extra as Runtime) };
  } catch (cause) {
    logFailure(`Query ${endpoint} failed`, cause);
    return { error: { message: getErrorMessage(cause) } };
  }
};

/**
 * Features inject their read endpoints here. An endpoint's `query` returns a function of the
 * runtime, and its tags are the change topics that it depends on. Writes go to the repositories.
 * Endpoint names are global. api.test.ts fails on a duplicate; a throw here would break Fast Refresh.
 */
export const api = createApi({
  baseQuery: runRead,
  tagTypes: CHANGE_TOPICS,
  endpoints: () => ({}),
});
