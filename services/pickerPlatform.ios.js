export const CANCELLED = "ERR_FILE_PICKING_CANCELLED";

/** iOS hands over a copy in the app's temporary folder, where it would outlast "Erase all data". */
export const releasePicked = (copy) => copy.delete();
