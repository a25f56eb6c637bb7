/** The crew list's side padding. Any more, and at 360 px an amount and its overtime button no longer share a line. */
export const rowEdge = 10;
