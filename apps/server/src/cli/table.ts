/** Prints rows under their headings, in aligned columns. */
export const printTable = (headings: string[], rows: string[][]): void => {
  const widths = headings.map((heading, column) => rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), heading.length));
  const lineOf = (row: string[]): string =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd();
  console.log([headings, ...rows].map(lineOf).join('\n'));
};
