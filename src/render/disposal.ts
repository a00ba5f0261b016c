interface Disposable {
  dispose(): void;
}

/** Registers a Skia object for disposal and returns it. */
export type Track = <Resource extends Disposable>(resource: Resource) => Resource;

/** Runs `operation`, then disposes the objects that it tracked, also if it throws. */
export function runWithDisposal<Result>(operation: (track: Track) => Result): Result {
  const resources: Disposable[] = [];
  try {
    return operation((resource) => {
      resources.unshift(resource);
      return resource;
    });
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}
