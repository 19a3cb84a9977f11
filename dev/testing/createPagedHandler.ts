/** Returns a list handler that serves one of `items` on each page. */
export function createPagedHandler<Item>(items: Item[]) {
  return ({ query }: { query: URLSearchParams }) => {
    const index = Number(query.get('cursor') ?? 0);
    return {
      items: items.slice(index, index + 1),
      nextCursor: index + 1 < items.length ? String(index + 1) : null,
    };
  };
}
