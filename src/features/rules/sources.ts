import type { Source } from "../../domain/theme";
import type { SourceSummary } from "../library/queries";

export function getSourceKey({ sourceType, sourceId }: Source): string {
  return `${sourceType}:${sourceId}`;
}

export function findSource(
  sources: readonly SourceSummary[],
  { sourceType, sourceId }: Source,
): SourceSummary | undefined {
  return sources.find((source) => source.sourceType === sourceType && source.sourceId === sourceId);
}
