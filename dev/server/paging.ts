import type {Context} from 'hono';

/** Takes the page that the request's `before` and `limit` select from `items`, which are oldest first. */
export function takePage<Item extends {sequence: number}>(
  context: Context,
  items: Item[],
  defaultLimit: number,
) {
  const before = Number(context.req.query('before') ?? Infinity);
  const limit = Number(context.req.query('limit') ?? defaultLimit);
  const candidates = items.filter(({sequence}) => sequence < before).reverse();
  const page = candidates.slice(0, limit);
  return {page, nextBefore: candidates.length > limit ? page.at(-1)?.sequence : null};
}
