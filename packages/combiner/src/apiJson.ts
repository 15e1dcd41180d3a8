// JSON has no bigint, so the page's API sends an `Amount` as { "$bigint": "123" }.

export function stringifyApiJson(value: unknown): string {
  return JSON.stringify(value, (_key, field) =>
    typeof field === 'bigint' ? { $bigint: String(field) } : field,
  );
}

export function parseApiJson<Result>(text: string): Result {
  return JSON.parse(text, (_key, field) =>
    typeof field?.$bigint === 'string' ? BigInt(field.$bigint) : field,
  );
}
