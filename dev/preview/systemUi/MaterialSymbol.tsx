import type { ReactNode } from "react";

/** A Material Symbol by its ligature name. Generated content keeps the name out of the page text. */
export function MaterialSymbol({ name }: { name: string }): ReactNode {
  return <span className="material-symbol" data-name={name} aria-hidden />;
}
