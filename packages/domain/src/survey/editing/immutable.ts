// These updates return their input when nothing changes, so memoised components do not re-render.

export function assignFields<Item extends object>(
  item: Item,
  fields: Partial<NoInfer<Item>>,
): Item {
  const fieldNames = Object.keys(fields) as (keyof Item)[];
  return fieldNames.every(name => item[name] === fields[name]) ? item : {...item, ...fields};
}

export function mapItems<Item>(
  items: Item[],
  updateItem: (item: Item, index: number) => Item,
): Item[] {
  const updatedItems = items.map(updateItem);
  return updatedItems.every((item, index) => item === items[index]) ? items : updatedItems;
}

export function filterItems<Item>(items: Item[], isKept: (item: Item) => boolean): Item[] {
  const keptItems = items.filter(isKept);
  return keptItems.length === items.length ? items : keptItems;
}
