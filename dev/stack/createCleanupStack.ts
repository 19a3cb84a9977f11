interface Stoppable {
  stop(): Promise<unknown>;
}

/** Collects running resources and stops them in reverse order. */
export function createCleanupStack() {
  const resources: Stoppable[] = [];
  return {
    add<Resource extends Stoppable>(resource: Resource): Resource {
      resources.push(resource);
      return resource;
    },
    async stop(): Promise<void> {
      for (const resource of resources.splice(0).reverse()) {
        await resource.stop();
      }
    },
  };
}
