import {isDeepEqual} from './isDeepEqual';
import type {JsonObject} from './isDeepEqual';
import type {MergeRule} from './mergeRules';

/** Fields that both sides changed to different values, or a child whose deletion lost to an edit. */
export interface MergeConflict {
  /** Field names and child keys leading to the object, such as `['rooms', roomId]`. */
  path: string[];
  /** The server's values, which the merge replaced. Null for a deletion, by either side. */
  overwrittenFields: JsonObject | null;
}

/** `base` is undefined where both sides created the value. */
interface Versions<Value> {
  base: Value | undefined;
  local: Value;
  server: Value;
}

interface MergeScope {
  rule: MergeRule;
  path: string[];
  /** Shared by every scope of one merge, and appended to. */
  conflicts: MergeConflict[];
}

export function getChildKey(child: JsonObject, rule: MergeRule): string {
  return String(child[rule.keyField ?? 'id']);
}

function enterScope(scope: MergeScope, segment: string, rule: MergeRule): MergeScope {
  return {rule, path: [...scope.path, segment], conflicts: scope.conflicts};
}

function selectField<Value>(
  {base, local, server}: Versions<JsonObject>,
  field: string,
): Versions<Value> {
  return {base: base?.[field], local: local[field], server: server[field]} as Versions<Value>;
}

function pickFields(source: JsonObject, fields: readonly string[]): JsonObject {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

/** With no `base`, an empty field is one that was never filled in, and so is unchanged. */
function hasChanged(
  base: JsonObject | undefined,
  version: JsonObject,
  fields: readonly string[],
): boolean {
  return fields.some(field =>
    base
      ? !isDeepEqual(base[field], version[field])
      : version[field] !== null && version[field] !== '',
  );
}

function omitGeneratedFields(fields: readonly string[], rule: MergeRule): string[] {
  return fields.filter(field => !rule.generatedFields?.includes(field));
}

/** Merges `fields` as one value, and returns them. */
function mergeAtomically(
  {base, local, server}: Versions<JsonObject>,
  fields: readonly string[],
  scope: MergeScope,
): JsonObject {
  if (!hasChanged(base, local, fields)) {
    return pickFields(server, fields);
  }
  const enteredFields = omitGeneratedFields(fields, scope.rule);
  if (hasChanged(base, server, enteredFields) && hasChanged(local, server, enteredFields)) {
    scope.conflicts.push({path: scope.path, overwrittenFields: pickFields(server, fields)});
  }
  return pickFields(local, fields);
}

function mergeSet({base = [], local, server}: Versions<string[]>): string[] {
  const keptMembers = server.filter(member => local.includes(member) || !base.includes(member));
  const addedMembers = local.filter(member => !base.includes(member) && !server.includes(member));
  return [...keptMembers, ...addedMembers];
}

function mergeChildren(
  {base = [], local, server}: Versions<JsonObject[]>,
  scope: MergeScope,
): JsonObject[] {
  const {rule} = scope;
  const indexByKey = (children: JsonObject[]) =>
    new Map(children.map(child => [getChildKey(child, rule), child]));
  const baseChildren = indexByKey(base);
  const localChildren = indexByKey(local);
  const serverChildren = indexByKey(server);
  const mergedChildren: JsonObject[] = [];

  for (const [key, child] of new Map([...serverChildren, ...localChildren])) {
    const baseChild = baseChildren.get(key);
    const localChild = localChildren.get(key);
    const serverChild = serverChildren.get(key);
    if (localChild && serverChild) {
      const versions = {base: baseChild, local: localChild, server: serverChild};
      mergedChildren.push(mergeObject(versions, enterScope(scope, key, rule)));
    } else if (hasChanged(baseChild, child, omitGeneratedFields(Object.keys(child), rule))) {
      // Only one side has the child. It is new or edited there, which beats a delete.
      mergedChildren.push(child);
      if (baseChild) {
        scope.conflicts.push({path: [...scope.path, key], overwrittenFields: null});
      }
    }
  }
  return mergedChildren;
}

function mergeField(versions: Versions<JsonObject>, field: string, scope: MergeScope): unknown {
  const nestedRule = scope.rule.nestedObjects?.[field];
  const childRule = scope.rule.childArrays?.[field];
  if (isDeepEqual(versions.base?.[field], versions.local[field])) {
    return versions.server[field];
  }
  if (isDeepEqual(versions.base?.[field], versions.server[field])) {
    return versions.local[field];
  }
  if (nestedRule) {
    return mergeObject(selectField(versions, field), enterScope(scope, field, nestedRule));
  }
  if (childRule) {
    return mergeChildren(selectField(versions, field), enterScope(scope, field, childRule));
  }
  if (scope.rule.setFields?.includes(field)) {
    return mergeSet(selectField(versions, field));
  }
  return mergeAtomically(versions, [field], scope)[field];
}

/** Applies the changes from `base` to `local` onto `server`, which is returned if there are none. */
export function mergeObject(versions: Versions<JsonObject>, scope: MergeScope): JsonObject {
  const {base, local, server} = versions;
  if (isDeepEqual(local, base) || isDeepEqual(local, server)) {
    return server;
  }
  const {fieldGroup = []} = scope.rule;
  const merged = {...server, ...mergeAtomically(versions, fieldGroup, scope)};
  for (const field of Object.keys(local).filter(name => !fieldGroup.includes(name))) {
    merged[field] = mergeField(versions, field, scope);
  }
  return merged;
}
