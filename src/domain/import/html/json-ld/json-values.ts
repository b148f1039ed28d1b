import { convertMarkupToLines } from './convert-markup-to-lines';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Lists `root` and its descendants in document order; `getChildren` chooses where to descend from
 * an object. Arrays are flattened. It is iterative, so that deep nesting cannot overflow the stack.
 */
export function flattenValues(
  root: unknown,
  getChildren: (node: JsonObject) => unknown,
): unknown[] {
  const values: unknown[] = [];
  const stack = [root];
  while (stack.length > 0) {
    const value = stack.pop();
    if (Array.isArray(value)) {
      for (let index = value.length - 1; index >= 0; index -= 1) stack.push(value[index]);
    } else if (value !== undefined && value !== null) {
      values.push(value);
      if (isJsonObject(value)) stack.push(getChildren(value));
    }
  }
  return values;
}

/** Reads a property whatever its case: sites write "recipeinstructions" and "Name". */
export function getProperty(node: JsonObject, name: string): unknown {
  if (name in node) return node[name];
  const key = Object.keys(node).find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  return key === undefined ? undefined : node[key];
}

/** Reads the lines of plain text in a string, a number, a `@value` object or a list of them. */
export function getTextLines(value: unknown): string[] {
  return flattenValues(value, (node) => node['@value']).flatMap((item) =>
    typeof item === 'string' || typeof item === 'number' ? convertMarkupToLines(String(item)) : [],
  );
}

export function getText(value: unknown): string {
  return getTextLines(value).join(' ');
}

/** Accepts a list of types and a prefixed type such as "https://schema.org/Recipe". */
export function hasType(node: JsonObject, typeName: string): boolean {
  const types: unknown[] = [node['@type']].flat();
  return types.some(
    (type) =>
      typeof type === 'string' &&
      type.split(/[/:]/).at(-1)?.toLowerCase() === typeName.toLowerCase(),
  );
}
