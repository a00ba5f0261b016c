import { configureStore } from "@reduxjs/toolkit";
import { setupListeners } from "@reduxjs/toolkit/query";
import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { Provider } from "react-redux";

import type { AppComponents } from "../services/components";
import { api } from "./api";
import type { Runtime } from "./runtime";

interface AppDependencies {
  runtime: Runtime;
  components: AppComponents;
}

const DependencyContext = createContext<AppDependencies | null>(null);

function createStore(runtime: Runtime) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // These development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export function StoreProvider({
  runtime,
  components,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(runtime));
  const [dependencies] = useState({ runtime, components });

  useEffect(
    () =>
      runtime.storage.changes.subscribe((topics) => {
        store.dispatch(api.util.invalidateTags([...topics]));
      }),
    [runtime, store],
  );
  // A return to the foreground is the focus event of `refetchOnFocus`.
  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, { onFocus }) =>
        runtime.services.phone.onForeground(() => dispatch(onFocus())),
      ),
    [runtime, store],
  );

  return (
    <DependencyContext value={dependencies}>
      <Provider store={store}>{children}</Provider>
    </DependencyContext>
  );
}

function useDependencies(): AppDependencies {
  const dependencies = useContext(DependencyContext);
  if (!dependencies) throw new Error("The component is not inside a StoreProvider");
  return dependencies;
}

export function useRuntime(): Runtime {
  return useDependencies().runtime;
}

export function useAppComponents(): AppComponents {
  return useDependencies().components;
}
