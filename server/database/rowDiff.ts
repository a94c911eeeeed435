export interface RowDiff<Row> {
  /** New rows, and those with a field that differs from the stored row. */
  changedRows: Row[];
  removedIds: string[];
}

function hasChangedField<Row extends object>(storedRow: Row, nextRow: Row): boolean {
  const fields = Object.keys(nextRow) as (keyof Row)[];
  return fields.some((field) => storedRow[field] !== nextRow[field]);
}

/** Compares only the fields of `nextRows`; a stored row may have more. */
export function diffRows<Row extends { id: string }>(
  storedRows: readonly NoInfer<Row>[],
  nextRows: readonly Row[],
): RowDiff<Row> {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const nextIds = new Set(nextRows.map((row) => row.id));
  return {
    changedRows: nextRows.filter((nextRow) => {
      const storedRow = storedRowsById.get(nextRow.id);
      return !storedRow || hasChangedField(storedRow, nextRow);
    }),
    removedIds: [...storedRowsById.keys()].filter((id) => !nextIds.has(id)),
  };
}
