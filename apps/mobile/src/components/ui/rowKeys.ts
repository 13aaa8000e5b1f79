export interface RowKeyActions {
  /** The focus has moved to the row at this place. */
  onMove: (place: number) => void
  onEscape: () => void
}

/** A tablet's own focus handling already moves between rows. */
export const rowKeys: (actions: RowKeyActions) => object = () => ({})
