/** Returns the form field name of the cell at the zero-based `offset`. */
export function getCellFieldName(offset) {
  return `mahByCell.${offset}`;
}
