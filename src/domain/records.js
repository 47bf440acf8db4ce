/** Returns the record with `id`, and throws when there is none. */
export function getRecord(records, id) {
  const match = records.find(record => record.id === id);
  if (!match) {
    throw new Error(`Record not found: id=${id}`);
  }
  return match;
}

export function replaceRecord(records, replacement) {
  return records.map(record =>
    record.id === replacement.id ? replacement : record,
  );
}

export function filterBySetId(records, setId) {
  return records.filter(record => record.setId === setId);
}

/** Returns a Map from each value of `fieldName` to its records, in input order. */
export function groupRecords(records, fieldName) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[fieldName]);
    if (group) {
      group.push(record);
    } else {
      groups.set(record[fieldName], [record]);
    }
  }
  return groups;
}

/** Keeps the first item for each value of `getKey(item)`, in input order. */
export function removeDuplicates(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, item);
    }
  }
  return [...itemsByKey.values()];
}
