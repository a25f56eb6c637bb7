/** Props for the box around the rows of cells, which make it one Tab stop. Phones move focus by themselves. */
export const useCellKeys: (start: { row: number; column: number }) => object = () => ({});
