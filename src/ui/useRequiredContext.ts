import { type Context, useContext } from "react";

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error("A src/ui component or hook was used outside UiProvider.");
  return value;
}
